/** How long a match inside a longer word must be, by script, before it is unlikely to be a coincidence. */
export interface ScriptLimits {
  isAlphabetic: boolean;
  minPartLength: number;
  /** Next to unknown characters, a shorter match is discarded. */
  minPossibleLength: number;
  /** Next to unknown characters, a shorter match is uncertain. */
  minCertainLength: number;
}

const ALPHABET: ScriptLimits = {
  isAlphabetic: true,
  minPartLength: 3,
  minPossibleLength: 4,
  minCertainLength: 5,
};
const THAI: ScriptLimits = {
  isAlphabetic: false,
  minPartLength: 2,
  minPossibleLength: 2,
  minCertainLength: 3,
};
const HIRAGANA: ScriptLimits = {
  isAlphabetic: false,
  minPartLength: 1,
  minPossibleLength: 2,
  minCertainLength: 3,
};
const KATAKANA: ScriptLimits = { ...HIRAGANA };
const HANGUL: ScriptLimits = {
  isAlphabetic: false,
  minPartLength: 1,
  minPossibleLength: 1,
  minCertainLength: 2,
};
const HAN: ScriptLimits = {
  isAlphabetic: false,
  minPartLength: 1,
  minPossibleLength: 1,
  minCertainLength: 1,
};

/** The limits of the character at `offset`. Returns the same object for any two characters of one script. */
export function getScriptLimitsAt(text: string, offset: number): ScriptLimits {
  const codeUnit = text.charCodeAt(offset);
  if (codeUnit >= 0x0e00 && codeUnit <= 0x0e7f) return THAI;
  if (codeUnit >= 0x3040 && codeUnit <= 0x309f) return HIRAGANA;
  if (codeUnit >= 0x30a0 && codeUnit <= 0x30ff) return KATAKANA;
  if (codeUnit >= 0xac00 && codeUnit <= 0xd7af) return HANGUL;
  return codeUnit >= 0x3005 ? HAN : ALPHABET;
}

export function getScriptLimits(character: string): ScriptLimits {
  return getScriptLimitsAt(character, 0);
}

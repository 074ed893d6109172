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

/** Returns the same object for any two characters of one script. */
export function getScriptLimits(character: string): ScriptLimits {
  if (character >= '\u0e00' && character <= '\u0e7f') return THAI;
  if (character < '\u3005') return ALPHABET;
  if (character >= '\u3040' && character <= '\u309f') return HIRAGANA;
  if (character >= '\u30a0' && character <= '\u30ff') return KATAKANA;
  if (character >= '\uac00' && character <= '\ud7af') return HANGUL;
  return HAN;
}

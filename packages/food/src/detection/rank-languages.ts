import { LANGUAGE_CODES, type LanguageCode } from '../languages';
import { foldText } from '../lexicon/fold-text';
import { getNameEntries } from '../lexicon/food-names';
import { getGrammar } from '../lexicon/load-dictionary';
import { memoiseByKey } from '../memoise';

export interface LanguageScore {
  language: LanguageCode;
  /** From 0 to 1: the language's share of the evidence. */
  score: number;
}

interface ScriptGroup {
  pattern: RegExp;
  /** How many Latin letters one character is worth. Menus in other scripts also quote Latin brand names. */
  characterWeight: number;
  languages: readonly LanguageCode[];
}

const NON_LATIN_GROUPS: readonly ScriptGroup[] = [
  { pattern: /[\u0400-\u04ff]/g, characterWeight: 2, languages: ['ru', 'uk'] },
  { pattern: /[\u0370-\u03ff]/g, characterWeight: 2, languages: ['el'] },
  { pattern: /[\u0590-\u05ff]/g, characterWeight: 2, languages: ['he'] },
  { pattern: /[\u0600-\u06ff]/g, characterWeight: 2, languages: ['ar'] },
  { pattern: /[\u0904-\u0939]/g, characterWeight: 3, languages: ['hi'] },
  { pattern: /[\u0e00-\u0e7f]/g, characterWeight: 2, languages: ['th'] },
  { pattern: /[\uac00-\ud7af]/g, characterWeight: 5, languages: ['ko'] },
  { pattern: /[\u3040-\u30ff\u3400-\u9fff]/g, characterWeight: 5, languages: ['zh', 'zh-Hant', 'ja'] },
];

const LATIN_GROUP: ScriptGroup = {
  pattern: /[a-z\u00e0-\u024f\u1e00-\u1eff]/g,
  characterWeight: 1,
  languages: LANGUAGE_CODES.filter(
    (code) => !NON_LATIN_GROUPS.some(({ languages }) => languages.includes(code)),
  ),
};

const MAX_SAMPLE_LENGTH = 4000;

/** Dish names are borrowed across languages; "with" and "and" are not. */
const FUNCTION_WORD_WEIGHT = 3;

/** Runs of alphabetic letters, and for Chinese and Japanese each character and each pair of characters. */
function listFeatures(foldedText: string): string[] {
  const features: string[] = foldedText.match(/[a-z\u00df-\u024f\u0400-\u04ff\u1e00-\u1eff]+/g) ?? [];
  for (const run of foldedText.match(/[\u3040-\u30ff\u3400-\u9fff]+/g) ?? []) {
    for (let index = 0; index < run.length; index++)
      features.push(run.charAt(index), run.slice(index, index + 2));
  }
  return features;
}

/** Lighter than the language's dictionary, because every candidate language needs one. */
const getVocabulary = memoiseByKey((language: LanguageCode) => {
  const {
    and = [],
    or = [],
    with: withWords = [],
    of = [],
    flavoured = [],
    article = [],
  } = getGrammar(language).markers;
  const names = Object.values(getNameEntries(language)).map(({ name, plural = '' }) => `${name} ${plural}`);
  const functionWords = [...and, ...or, ...withWords, ...of, ...flavoured, ...article].filter(
    (name) => !name.includes(' '),
  );
  return {
    features: new Set(listFeatures(foldText([...names, ...functionWords].join(' ')))),
    functionWords: new Set(functionWords.map(foldText)),
  };
});

function selectScriptLanguages(foldedText: string): readonly LanguageCode[] {
  let bestGroup = { weight: 0, languages: [] as readonly LanguageCode[] };
  for (const { pattern, characterWeight, languages } of [LATIN_GROUP, ...NON_LATIN_GROUPS]) {
    const weight = (foldedText.match(pattern)?.length ?? 0) * characterWeight;
    if (weight > bestGroup.weight) bestGroup = { weight, languages };
  }
  const kanaCount = foldedText.match(/[\u3041-\u30fa]/g)?.length ?? 0;
  const hanCount = foldedText.match(/[\u3400-\u9fff]/g)?.length ?? 0;
  return bestGroup.languages.includes('ja') && kanaCount * 10 > hanCount ? ['ja'] : bestGroup.languages;
}

/** Ranks the languages of the text's main script by vocabulary. A word counts less the more languages share it. */
export function rankLanguages(
  text: string,
  candidates: readonly LanguageCode[] = LANGUAGE_CODES,
): LanguageScore[] {
  const foldedText = foldText(text.slice(0, MAX_SAMPLE_LENGTH));
  const languages = selectScriptLanguages(foldedText).filter((language) => candidates.includes(language));
  if (languages.length === 1) return languages.map((language) => ({ language, score: 1 }));

  const scores = languages.map((language) => ({ language, score: 0 }));
  let totalWeight = 0;
  for (const feature of listFeatures(foldedText)) {
    const matchingScores = scores.filter(({ language }) => getVocabulary(language).features.has(feature));
    const weights = matchingScores.map(({ language }) =>
      getVocabulary(language).functionWords.has(feature) ? FUNCTION_WORD_WEIGHT : 1,
    );
    const specificity = 1 / Math.sqrt(Math.max(1, matchingScores.length));
    matchingScores.forEach((entry, index) => (entry.score += (weights[index] ?? 1) * specificity));
    totalWeight += Math.max(1, ...weights) * specificity;
  }
  return scores
    .map(({ language, score }) => ({ language, score: score / Math.max(1, totalWeight) }))
    .sort((first, second) => second.score - first.score);
}

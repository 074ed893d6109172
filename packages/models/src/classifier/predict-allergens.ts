import { ALLERGEN_CODES, type LanguageCode, type WordPrediction } from '@menu/food';
import { memoiseByKey } from '@menu/food/src/tooling';
import { type ClassifierFile, parseClassifier } from './classifier-file';
import { computeLogits } from './linear-model';
import { type Classifier, WEIGHT_SCALE } from './train-classifier';
import { MIN_WORD_LENGTH } from './training-words';
import { listFeatureBuckets, normaliseWord } from './word-features';

const POSSIBLE_LOGIT = -0.5;

/** The English model also knows species names and loan words. Outside its own language it needs more evidence. */
const LOAN_POSSIBLE_LOGIT = 1;

const MAX_WORD_LENGTH = 60;

export function loadClassifierFile(language: LanguageCode): ClassifierFile {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the server's bundler includes every file that the pattern matches
  return require(`../../classifiers/${language}.json`) as ClassifierFile;
}

export const getClassifier = memoiseByKey((language: LanguageCode): Classifier =>
  parseClassifier(loadClassifierFile(language)),
);

function selectAllergens(language: LanguageCode, buckets: readonly number[], minLogit: number): string[] {
  const logits = computeLogits(getClassifier(language).weights, buckets, WEIGHT_SCALE);
  return ALLERGEN_CODES.filter((_, classIndex) => (logits[classIndex] ?? -Infinity) > minLogit);
}

export function predictAllergens(word: string, language: LanguageCode): WordPrediction | undefined {
  const normalisedWord = normaliseWord(word);
  if (normalisedWord.length < MIN_WORD_LENGTH || normalisedWord.length > MAX_WORD_LENGTH) return undefined;

  const buckets = listFeatureBuckets(normalisedWord);
  const nativeIds = selectAllergens(language, buckets, POSSIBLE_LOGIT);
  const predictedIds = nativeIds.length > 0 ? nativeIds : selectAllergens('en', buckets, LOAN_POSSIBLE_LOGIT);
  if (predictedIds.length === 0) return undefined;

  const certainIds = selectAllergens(language, buckets, getClassifier(language).certainLogit ?? Infinity);
  return { certainIds, possibleIds: predictedIds.filter((id) => !certainIds.includes(id)) };
}

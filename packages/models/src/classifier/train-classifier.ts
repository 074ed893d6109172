import { ALLERGEN_CODES } from '@menu/food';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { computeLogits, updateWeights, WEIGHT_COUNT } from './linear-model';
import type { TrainingWord } from './training-words';
import { listFeatureBuckets } from './word-features';

export interface Classifier {
  /** Multiply by `WEIGHT_SCALE` for the real weight. */
  weights: Int8Array;
  /** Above this logit, `REQUIRED_PRECISION` of held-out predictions were right. Null if no logit reached that. */
  certainLogit: number | null;
}

export const WEIGHT_SCALE = 0.5;

const RANDOM_SEED = 14;
const EPOCH_COUNT = 16;
const INITIAL_LEARNING_RATE = 4;
const REQUIRED_PRECISION = 0.99;
/** The model's own probability must reach the required precision too. */
const MIN_CERTAIN_LOGIT = Math.log(REQUIRED_PRECISION / (1 - REQUIRED_PRECISION));
const MIN_CALIBRATION_COUNT = 100;
const HOLD_OUT_INTERVAL = 5;

/** Returns an integer from 0 to `count - 1`. */
type RandomIndexGenerator = (count: number) => number;

/** Applies one typing or OCR error: a deletion, an insertion, a substitution or a transposition. */
function corruptWord(word: string, words: readonly TrainingWord[], drawIndex: RandomIndexGenerator): string {
  const donorWord = words[drawIndex(words.length)]?.word ?? word;
  const letter = donorWord.charAt(drawIndex(donorWord.length));
  const index = drawIndex(word.length);
  const [first = '', second = ''] = word.slice(index, index + 2);
  const replacements = [second, second, letter + first + second, letter + second, second + first];
  return word.slice(0, index) + replacements[drawIndex(replacements.length)] + word.slice(index + 2);
}

function fitWeights(words: readonly TrainingWord[], drawIndex: RandomIndexGenerator): Int8Array {
  const weights = new Float32Array(WEIGHT_COUNT);
  const stepCount = EPOCH_COUNT * words.length;
  for (let step = 0; step < stepCount; step++) {
    const { word, allergens } = words[drawIndex(words.length)] as TrainingWord;
    const sample = step % 3 === 0 ? word : corruptWord(word, words, drawIndex);
    updateWeights(
      weights,
      listFeatureBuckets(sample),
      allergens,
      INITIAL_LEARNING_RATE * (1 - step / stepCount),
    );
  }
  return Int8Array.from(weights, (weight) =>
    Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_SCALE))),
  );
}

/** Measures a second model on misspellings of its training words and, as many, on words that it has not seen. */
function calibrateCertainLogit(
  words: readonly TrainingWord[],
  drawIndex: RandomIndexGenerator,
): number | null {
  const seenWords = words.filter((_, index) => index % HOLD_OUT_INTERVAL !== 0);
  const unseenWords = words.filter((_, index) => index % HOLD_OUT_INTERVAL === 0);
  const misspelledWords = words
    .filter((_, index) => index % HOLD_OUT_INTERVAL === 1)
    .map(({ word, allergens }) => ({ word: corruptWord(word, words, drawIndex), allergens }));

  const weights = fitWeights(seenWords, drawIndex);
  const predictions = [...unseenWords, ...misspelledWords]
    .flatMap(({ word, allergens }) =>
      computeLogits(weights, listFeatureBuckets(word), WEIGHT_SCALE).map((logit, classIndex) => ({
        logit,
        isCorrect: allergens.includes(ALLERGEN_CODES[classIndex] ?? ''),
      })),
    )
    .sort((first, second) => second.logit - first.logit);

  let certainLogit: number | null = null;
  let correctCount = 0;
  predictions.forEach(({ logit, isCorrect }, index) => {
    if (isCorrect) correctCount++;
    if (index + 1 >= MIN_CALIBRATION_COUNT && correctCount / (index + 1) >= REQUIRED_PRECISION)
      certainLogit = logit;
  });
  return certainLogit === null ? null : Math.max(certainLogit, MIN_CERTAIN_LOGIT);
}

export function trainClassifier(words: readonly TrainingWord[]): Classifier {
  const generator = xoroshiro128plus(RANDOM_SEED);
  const drawIndex: RandomIndexGenerator = (count) => unsafeUniformIntDistribution(0, count - 1, generator);
  return { weights: fitWeights(words, drawIndex), certainLogit: calibrateCertainLogit(words, drawIndex) };
}

import type { LanguageCode } from '@menu/food';
import {
  getCertainAllergens,
  getGrammar,
  getNameEntries,
  listMatchedNames,
  STOP_WORD_LOADERS,
} from '@menu/food/src/tooling';
import { normaliseWord } from './word-features';

export interface TrainingWord {
  word: string;
  allergens: readonly string[];
}

/** Shorter words have too few n-grams to tell apart. */
export const MIN_WORD_LENGTH = 4;

function splitName(name: string): string[] {
  return normaliseWord(name).match(/[\p{L}\p{M}]+/gu) ?? [];
}

/** Labels each word of the language's lexicon with the allergens that it implies wherever it occurs. */
export function listTrainingWords(language: LanguageCode): TrainingWord[] {
  const harmlessNames = [
    ...STOP_WORD_LOADERS[language](),
    ...Object.values(getGrammar(language).markers).flat(),
  ];
  const foodNames = Object.entries(getNameEntries(language)).flatMap(([foodId, entry]) =>
    listMatchedNames(entry).map((name) => ({
      words: splitName(name),
      allergens: getCertainAllergens(foodId),
    })),
  );
  const names = [...harmlessNames.map((name) => ({ words: splitName(name), allergens: [] })), ...foodNames];

  const singleWordLabels = new Map<string, readonly string[]>();
  for (const { words, allergens } of names) {
    if (words.length === 1) singleWordLabels.set(words.join(), allergens);
  }

  // A word that occurs only in phrases gets the allergens that all those phrases share and no other word explains.
  const phraseWordLabels = new Map<string, readonly string[]>();
  for (const { words, allergens } of names) {
    const explainedAllergens = words.flatMap((word) => singleWordLabels.get(word) ?? []);
    const unexplainedAllergens = allergens.filter((allergen) => !explainedAllergens.includes(allergen));
    for (const word of words.filter((candidate) => !singleWordLabels.has(candidate))) {
      const previousLabels = phraseWordLabels.get(word) ?? unexplainedAllergens;
      phraseWordLabels.set(
        word,
        previousLabels.filter((allergen) => unexplainedAllergens.includes(allergen)),
      );
    }
  }
  return [...singleWordLabels, ...phraseWordLabels]
    .filter(([word]) => word.length >= MIN_WORD_LENGTH)
    .map(([word, allergens]) => ({ word, allergens }));
}

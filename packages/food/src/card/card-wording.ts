import { CARD_LOADERS } from '../data/data-loaders';
import type { CardSentences } from '../data/data-schemas';
import { type LanguageCode, resolveLanguage } from '../languages';
import { findNameEntry } from '../lexicon/food-names';
import { isAllergenCode, isDietCode } from '../restrictions';
import { type DietItem, listExcludedFoodIds } from '../verdict/diet-item';

export interface CardWording {
  /** English when the requested language is unsupported. */
  language: LanguageCode;
  sentences: CardSentences;
}

export function getCardWording(languageTag: string): CardWording {
  const language = resolveLanguage(languageTag) ?? 'en';
  return { language, sentences: CARD_LOADERS[language]() };
}

/** Replaces each `{placeholder}` once, so a value that contains braces stays literal. */
export function fillSentence(sentence: string, values: Record<string, string>): string {
  return sentence.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

/** The item's bundled wording; undefined when only the diner's own label exists. */
export function findItemText(item: DietItem, { language, sentences }: CardWording): string | undefined {
  if (item.kind === 'diet')
    return item.dietCode && isDietCode(item.dietCode) ? sentences.diets[item.dietCode] : undefined;
  const [foodId] = listExcludedFoodIds(item);
  if (foodId === undefined) return undefined;
  return isAllergenCode(foodId) ? sentences.allergens[foodId] : findNameEntry(foodId, language)?.name;
}

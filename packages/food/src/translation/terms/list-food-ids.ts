import type { LanguageCode } from '../../languages';
import { matchTerms } from '../../lexicon/match-terms';

export function listFoodIds(text: string, language: LanguageCode): string[] {
  return matchTerms(text, language).flatMap(({ foods }) => foods.map(({ foodId }) => foodId));
}

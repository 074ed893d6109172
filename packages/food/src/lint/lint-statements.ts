import { analyseDish } from '../analysis/analyse-dish';
import type { LanguageCode } from '../languages';
import { getFoodName } from '../lexicon/food-names';
import { ALLERGEN_CODES } from '../restrictions';
import { translateText } from '../translation/translate-text';
import { type AllergenSummary, summariseAllergens } from '../verdict/summarise-facts';

const STATEMENTS: [sentence: string, expectedList: keyof AllergenSummary][] = [
  ['carrots and {allergen}', 'contains'],
  ['carrots with {allergen}', 'contains'],
  ['carrots (contains {allergen})', 'contains'],
  ['carrots (may contain {allergen})', 'possible'],
  ['carrots without {allergen}', 'clear'],
];

/** Checks that the language's markers and inflections read what its templates and forms generate. */
export function lintStatements(language: LanguageCode): string[] {
  return STATEMENTS.flatMap(([sentence, expectedList]) =>
    ALLERGEN_CODES.flatMap((code) => {
      const { text } = translateText(
        sentence.replace('{allergen}', getFoodName(code, 'en') ?? ''),
        'en',
        language,
      );
      const summary = summariseAllergens(analyseDish({ name: '', ingredients: [text] }, [language]));
      return summary[expectedList].includes(code)
        ? []
        : [`generated text "${text}" must read as ${expectedList}: ${code}`];
    }),
  );
}

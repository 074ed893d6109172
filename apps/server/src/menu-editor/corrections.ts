import { listStatedAllergens, type AllergenDifference, type DeclaredAllergens } from '@menu/contract';
import { ALLERGEN_CODES, analyseDish, type AllergenCode, type DishFacts, type Evidence } from '@menu/food';
import type { TranslationCorrection } from '../menus/menu-content';

const ALLERGEN_LEVELS = { unstated: 0, possible: 1, certain: 2 };

function analyseText(text: string, languages: readonly string[]): DishFacts {
  return analyseDish({ name: '', ingredients: [text] }, languages);
}

function getAllergenLevel({ contains, mayContain }: DeclaredAllergens, allergenCode: AllergenCode): number {
  if (contains.includes(allergenCode)) return ALLERGEN_LEVELS.certain;
  return mayContain.includes(allergenCode) ? ALLERGEN_LEVELS.possible : ALLERGEN_LEVELS.unstated;
}

/** The allergens that the corrected text states more strongly, and less strongly, than its source text. */
export function compareCorrectionAllergens(
  { language, sourceText, text }: TranslationCorrection,
  sourceLanguages: readonly string[],
): AllergenDifference {
  const sourceAllergens = listStatedAllergens(analyseText(sourceText, sourceLanguages));
  const correctedAllergens = listStatedAllergens(analyseText(text, [language]));
  const getLevelChange = (code: AllergenCode): number =>
    getAllergenLevel(correctedAllergens, code) - getAllergenLevel(sourceAllergens, code);
  return {
    added: ALLERGEN_CODES.filter((code) => getLevelChange(code) > 0),
    dropped: ALLERGEN_CODES.filter((code) => getLevelChange(code) < 0),
  };
}

/** Evidence for the foods that only the corrected text names. It has no span, as spans refer to the original. */
export function listCorrectionEvidence(
  { language, sourceText, text }: TranslationCorrection,
  sourceLanguages: readonly string[],
): Evidence[] {
  const sourceEvidence = analyseText(sourceText, sourceLanguages).evidence;
  const isNewFood = ({ foodId, kind }: Evidence): boolean =>
    foodId !== undefined &&
    !sourceEvidence.some((source) => source.foodId === foodId && source.kind === kind);
  return analyseText(text, [language])
    .evidence.filter(isNewFood)
    .map(({ span, ...evidence }) => evidence);
}

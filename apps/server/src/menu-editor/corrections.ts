import type { AllergenDifference } from '@menu/contract';
import {
  ALLERGEN_CODES,
  analyseDish,
  computeVerdict,
  createAllergyItem,
  type AllergenCode,
  type DishFacts,
  type Evidence,
  type ReasonCode,
} from '@menu/food';
import type { TranslationCorrection } from '../menus/menu-content';

const ALLERGEN_LEVELS = { unstated: 0, possible: 1, certain: 2 };

/** What the text itself leaves open, as opposed to what a recipe often contains. */
const STATED_POSSIBILITY_CODES: ReasonCode[] = ['may_contain', 'general_term', 'serving_suggestion'];

function analyseText(text: string, languages: readonly string[]): DishFacts {
  return analyseDish({ name: '', ingredients: [text] }, languages);
}

function getAllergenLevel(facts: DishFacts, allergenCode: AllergenCode): number {
  const { status, reasons } = computeVerdict(facts, [createAllergyItem(allergenCode)]);
  if (status === 'red') return ALLERGEN_LEVELS.certain;
  const isPossible = reasons.some(({ code }) => STATED_POSSIBILITY_CODES.includes(code));
  return isPossible ? ALLERGEN_LEVELS.possible : ALLERGEN_LEVELS.unstated;
}

/** The allergens that the corrected text states more strongly, and less strongly, than its source text. */
export function compareCorrectionAllergens(
  { language, sourceText, text }: TranslationCorrection,
  sourceLanguages: readonly string[],
): AllergenDifference {
  const sourceFacts = analyseText(sourceText, sourceLanguages);
  const correctedFacts = analyseText(text, [language]);
  const getLevelChange = (code: AllergenCode): number =>
    getAllergenLevel(correctedFacts, code) - getAllergenLevel(sourceFacts, code);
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

import { type DishFacts, type Evidence, type EvidenceKind, FACTS_FORMAT_VERSION } from '../facts/dish-facts';
import { getComposition } from '../graph/composition';
import { removeDuplicates } from '../graph/id-lists';
import { resolveLanguage } from '../languages';
import { LEXICON_VERSION } from '../lexicon-version';
import { LOAN_LANGUAGE } from '../lexicon/load-dictionary';
import { ALLERGEN_CODES, type AllergenCode } from '../restrictions';
import { collectEvidence, type TextEvidence } from './collect-evidence';
import type { DishInput } from './dish-input';
import type { WordPredictor } from './predicted-evidence';

function createKitchenEvidence(kind: EvidenceKind, allergenCodes: readonly AllergenCode[] = []): Evidence[] {
  return allergenCodes.map((foodId) => {
    const { is, always, unspecified } = getComposition(foodId);
    return { kind, foodId, is, always, unspecified };
  });
}

function listKitchenEvidence({ declaration, kitchenRisks = [] }: DishInput, mayBeFried: boolean): Evidence[] {
  const applicableRisks = kitchenRisks.filter(({ kind }) => kind !== 'shared_fryer' || mayBeFried);
  return [
    ...createKitchenEvidence('declared', declaration?.contains),
    ...createKitchenEvidence('may_contain', declaration?.mayContain),
    ...applicableRisks.flatMap(({ kind, allergenCodes }) => createKitchenEvidence(kind, allergenCodes)),
  ];
}

/** The union of the readings, so that the worst one decides every verdict. */
function mergeReadings(readings: readonly TextEvidence[]): Evidence[] {
  if (readings.length === 1 && readings[0]) return readings[0].evidence;
  const evidence = readings.flatMap((reading) => reading.evidence);
  return [...new Map(evidence.map((item) => [JSON.stringify(item), item])).values()];
}

function listUnmentionedAllergens(evidence: readonly Evidence[]): AllergenCode[] {
  const mentionedIds = new Set(
    evidence.flatMap(({ is = [], always = [], often = [] }) => [...is, ...always, ...often]),
  );
  return ALLERGEN_CODES.filter((code) => !mentionedIds.has(code));
}

/**
 * Analyses a dish into facts, which know no diner.
 * @param languageTags The detected and the declared language. The text is read in each.
 */
export function analyseDish(
  dish: DishInput,
  languageTags: readonly string[],
  predictor?: WordPredictor,
): DishFacts {
  const languages = removeDuplicates(
    languageTags.length > 0 ? languageTags.map(resolveLanguage) : [undefined],
  );
  // Loan words still give warnings in an unsupported language.
  const readings = languages.map((language) => collectEvidence(dish, language ?? LOAN_LANGUAGE, predictor));

  const evidence = mergeReadings(readings);
  const mayBeFried = readings.some((reading) => reading.mayBeFried);
  if (dish.declaration || dish.kitchenRisks) evidence.push(...listKitchenEvidence(dish, mayBeFried));
  if (languages.includes(undefined)) evidence.unshift({ kind: 'unsupported_language' });

  const facts: DishFacts = {
    formatVersion: FACTS_FORMAT_VERSION,
    lexiconVersion: LEXICON_VERSION,
    hasIngredients: readings.every((reading) => reading.hasIngredients),
    evidence,
  };
  if (dish.declaration?.isComplete) facts.confirmedAbsent = listUnmentionedAllergens(evidence);
  return facts;
}

import { listDishTexts } from '@menu/contract';
import type { DishFacts, Evidence } from '@menu/food';
import type { Models } from '@menu/models';
import { listCorrectionEvidence } from '../menu-editor/corrections';
import type { MenuContent, PublishedDish } from './menu-content';

/**
 * Facts must not depend on the diner's language, so that a dish has the same verdict in all of them.
 * The foods named by the corrections of every language therefore count for every diner.
 */
export function createDishAnalyser(
  models: Models,
  { components, kitchenRisks, corrections = [] }: MenuContent,
  sourceLanguages: readonly string[],
): (dish: PublishedDish) => DishFacts {
  const evidenceBySourceText = new Map<string, Evidence[]>();
  for (const correction of corrections) {
    const evidence = evidenceBySourceText.get(correction.sourceText) ?? [];
    evidenceBySourceText.set(correction.sourceText, [
      ...evidence,
      ...listCorrectionEvidence(correction, sourceLanguages),
    ]);
  }
  return (dish) => {
    const facts = models.analyseDish({ ...dish, components, kitchenRisks }, sourceLanguages);
    return addEvidence(
      facts,
      listDishTexts(dish).flatMap((text) => evidenceBySourceText.get(text) ?? []),
    );
  };
}

function addEvidence(facts: DishFacts, evidence: Evidence[]): DishFacts {
  if (evidence.length === 0) return facts;
  const suggestedIds = evidence.flatMap(({ is = [], always = [], often = [] }) => [
    ...is,
    ...always,
    ...often,
  ]);
  return {
    ...facts,
    evidence: [...facts.evidence, ...evidence],
    confirmedAbsent: facts.confirmedAbsent?.filter((id) => !suggestedIds.includes(id)),
  };
}

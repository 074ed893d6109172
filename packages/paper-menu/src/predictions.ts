import { MENU_LIMITS } from '@menu/contract';
import { matchTerms, type DishFacts, type Evidence, type LanguageCode } from '@menu/food';
import type { PaperDish } from './assemble-menu';

/** Whether the dish has a word for the server's classifier, and is short enough to be sent. */
export function needsPredictions(
  { section, name, description }: Omit<PaperDish, 'price'>,
  language: LanguageCode,
): boolean {
  const isWithinLimits =
    section.length <= MENU_LIMITS.sectionLength &&
    name.length <= MENU_LIMITS.nameLength &&
    description.length <= MENU_LIMITS.descriptionLength;
  return (
    isWithinLimits &&
    [name, description].some((text) => matchTerms(text, language).some(({ type }) => type === 'unknown'))
  );
}

/** Adds the server's evidence to the phone's own, so that no response can remove a warning. */
export function addServerEvidence(localFacts: DishFacts, serverFacts: DishFacts): DishFacts {
  const localKeys = new Set(localFacts.evidence.map(getEvidenceKey));
  const addedEvidence = serverFacts.evidence.filter((evidence) => !localKeys.has(getEvidenceKey(evidence)));
  return { ...localFacts, evidence: [...localFacts.evidence, ...addedEvidence] };
}

function getEvidenceKey({ kind, foodId, span }: Evidence): string {
  return [kind, foodId, span?.field, span?.start].join();
}

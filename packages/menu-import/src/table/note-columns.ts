import { listStatedAllergens } from '@menu/contract';
import { analyseDish, findFoodIds } from '@menu/food';
import { createLabelSet, normaliseLabel } from '../cells/normalise-label';
import { hasAllergens } from '../cells/parse-allergen-list';
import { isMarkCell } from '../cells/parse-marks';

const MAX_ANALYSED_CELL_LENGTH = 1000;
const NOTE_LABELS = createLabelSet(
  'note; notes; details; remarks; comment; comments; info; information; warning; warnings; dietary; dietary info; remarque; remarques; hinweis; hinweise; bemerkung; bemerkungen; anmerkungen; notas; observaciones; observações; opmerkingen; uwagi; poznámka; примечание; 備考; 备注; 備註; 비고; ملاحظات',
);

export function isNoteHeader(header: string): boolean {
  return NOTE_LABELS.has(normaliseLabel(header));
}

export function isFoodHeader(header: string, language: string): boolean {
  return findFoodIds(header, language).length > 0;
}

function statesAllergen(cell: string, language: string): boolean {
  const facts = analyseDish({ name: '', ingredients: [cell.slice(0, MAX_ANALYSED_CELL_LENGTH)] }, [language]);
  return hasAllergens(listStatedAllergens(facts));
}

/** Notes are usually internal, but omitting "contains walnuts" could make a dish green. */
export function isAllergenNoteColumn(header: string, getValues: () => string[], language: string): boolean {
  return isNoteHeader(header) && getValues().some((cell) => statesAllergen(cell, language));
}

/** A matrix column for a food outside the 14 allergens, such as buckwheat in a Japanese chart. */
export function isFoodMarkColumn(header: string, getValues: () => string[], language: string): boolean {
  return isFoodHeader(header, language) && getValues().every(isMarkCell);
}

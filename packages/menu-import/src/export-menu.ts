import type { DraftMenu } from '@menu/contract';
import type { AllergenCode } from '@menu/food';
import Papa from 'papaparse';
import { escapeFormula } from './cells/formula-escape';
import { computeConfirmationChecksum } from './confirmation-checksum';

// prettier-ignore
const HEADERS = [
  'Section', 'Name', 'Description', 'Ingredients', 'Price', 'Currency',
  'Contains', 'May contain', 'Sold out', 'Confirmation checksum',
];

export function exportMenuCsv(menu: DraftMenu, currency: string): string {
  const rows = menu.dishes.map((dish) =>
    [
      dish.section,
      dish.name,
      dish.description,
      dish.ingredients.join('\n'),
      dish.price === null ? '' : formatPrice(dish.price),
      currency,
      formatAllergens(dish.contains),
      formatAllergens(dish.mayContain),
      dish.isSoldOut ? 'yes' : 'no',
      dish.isConfirmed ? computeConfirmationChecksum(dish, menu.components) : '',
    ].map(escapeFormula),
  );
  // Excel reads CSV as UTF-8 only after a byte order mark.
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([HEADERS, ...rows], { quotes: true })}\r\n`;
}

/** Exactly three decimals would read as a thousands group, so they are padded to four. */
function formatPrice(price: number): string {
  return String(price).replace(/\.\d{3}$/, '$&0');
}

function formatAllergens(allergenCodes: AllergenCode[]): string {
  return allergenCodes.join(', ').replaceAll('_', ' ');
}

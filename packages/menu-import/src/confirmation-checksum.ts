import { createHash } from 'node:crypto';
import { getRecipeKey, type DraftDish, type MenuComponent } from '@menu/contract';

/**
 * Carries a confirmation through an exported file. Unlike a "yes", it stops matching when the row is edited
 * or copied to make another dish. The prefix keeps spreadsheets from reading it as a number.
 */
export function computeConfirmationChecksum(dish: DraftDish, components: MenuComponent[]): string {
  return `ok-${createHash('sha256').update(getRecipeKey(dish, components)).digest('hex').slice(0, 16)}`;
}

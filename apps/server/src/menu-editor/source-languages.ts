import type { DraftMenu } from '@menu/contract';
import type { Models } from '@menu/models';
import { detectMenuLanguage } from '../menus/detect-menu-language';
import type { Restaurant } from '../restaurants/queries';

/** The languages in which the dishes are analysed once published: the detected one and the declared one. */
export function listSourceLanguages(
  models: Models,
  { dishes }: DraftMenu,
  { menuLanguage }: Restaurant,
): string[] {
  return [...new Set([detectMenuLanguage(models, dishes, menuLanguage), menuLanguage])];
}

import { translateDish } from '@menu/contract';
import { LEXICON_VERSION, resolveLanguage, translateText, type LanguageCode } from '@menu/food';
import { assembleMenu, buildMenuDishes, type PaperLine } from '@menu/paper-menu';
import { getSourceLanguage, type CachedMenu } from '../menu-cache/cached-menu';

export interface PaperMenuDraft {
  /** May be empty. */
  restaurantName: string;
  language: LanguageCode;
  lines: PaperLine[];
}

export function createDraft(lines: PaperLine[], language: LanguageCode): PaperMenuDraft {
  return { restaurantName: assembleMenu(lines, language).title ?? '', language, lines };
}

export function hasDishes({ lines, language }: PaperMenuDraft): boolean {
  return assembleMenu(lines, language).dishes.length > 0;
}

/** Rates the draft with the bundled lexicon. The result is not translated. */
export function buildPaperMenu(
  { id, version, confirmedAt }: Pick<CachedMenu, 'id' | 'version' | 'confirmedAt'>,
  { restaurantName, language, lines }: PaperMenuDraft,
): CachedMenu {
  return {
    id,
    version,
    confirmedAt,
    restaurant: { name: restaurantName, menuLanguage: language },
    sourceLanguage: language,
    translationLanguage: null,
    dishes: buildMenuDishes(assembleMenu(lines, language), language),
    paperSource: { lines, lexiconVersion: LEXICON_VERSION },
  };
}

/** Returns `menu` itself if it is already in `displayLanguage`. */
export function translatePaperMenu(menu: CachedMenu, displayLanguage: LanguageCode): CachedMenu {
  const sourceLanguage = getSourceLanguage(menu);
  const translationLanguage = displayLanguage === sourceLanguage ? null : displayLanguage;
  if (translationLanguage === menu.translationLanguage) return menu;
  const dishes = menu.dishes.map((dish) => ({
    ...dish,
    translation: translationLanguage
      ? translateDish(dish, (text) => translateText(text, sourceLanguage, translationLanguage))
      : undefined,
  }));
  return { ...menu, translationLanguage, dishes };
}

export function getSavedDraft(menu: CachedMenu): PaperMenuDraft | undefined {
  const language = resolveLanguage(getSourceLanguage(menu));
  return (
    menu.paperSource &&
    language && { restaurantName: menu.restaurant.name, language, lines: menu.paperSource.lines }
  );
}

/** Brings a saved menu up to the app's lexicon and display language. Returns `menu` itself if it is current. */
export function refreshPaperMenu(menu: CachedMenu, displayLanguage: LanguageCode): CachedMenu {
  const outdatedDraft =
    menu.paperSource?.lexiconVersion === LEXICON_VERSION ? undefined : getSavedDraft(menu);
  return translatePaperMenu(outdatedDraft ? buildPaperMenu(menu, outdatedDraft) : menu, displayLanguage);
}

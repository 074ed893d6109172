import { translateDish, type MenuDish, type MenuResponse } from '@menu/contract';
import type { Models } from '@menu/models';
import { mapInTimeSlices } from '../analysis/map-in-time-slices';
import { translateReward } from '../restaurants/translate-reward';
import { createDishAnalyser } from './analyse-published-dish';
import { detectMenuLanguage } from './detect-menu-language';
import { createMenuTranslator } from './menu-translator';
import type { PublishedMenu } from './queries';

export async function buildMenuResponse(
  models: Models,
  menu: PublishedMenu,
  language?: string,
): Promise<MenuResponse> {
  const { content, menuLanguage } = menu;
  const sourceLanguage = detectMenuLanguage(models, content.dishes, menuLanguage);
  const analyseDish = createDishAnalyser(models, content, [...new Set([sourceLanguage, menuLanguage])]);
  const translationLanguage = language === undefined || language === sourceLanguage ? null : language;
  const translateField =
    translationLanguage === null
      ? undefined
      : createMenuTranslator(sourceLanguage, translationLanguage, content.corrections);

  const dishes = await mapInTimeSlices(content.dishes, (dish): MenuDish => ({
    id: dish.id,
    section: dish.section,
    name: dish.name,
    description: dish.description,
    ingredients: [...dish.ingredients],
    price: dish.price,
    currency: dish.currency,
    isSoldOut: dish.isSoldOut,
    facts: analyseDish(dish),
    translation: translateField && translateDish(dish, translateField),
  }));

  return {
    id: menu.menuId,
    restaurantId: menu.restaurantId,
    qrCode: menu.menuCode,
    version: menu.version,
    publishedAt: menu.publishedAt.toISOString(),
    analyserVersion: models.version,
    sourceLanguage,
    translationLanguage,
    restaurant: {
      name: menu.name,
      menuLanguage,
      stampsForReward: menu.stampsForReward,
      rewardText: menu.rewardText,
      rewardTranslation:
        language === undefined ? undefined : translateReward(menu.rewardText, menuLanguage, language),
    },
    dishes,
  };
}

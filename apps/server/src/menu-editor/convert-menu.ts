import {
  createDraftDish,
  getDeclaration,
  groupDishesBySection,
  listKitchenRisks,
  normaliseDeclaration,
  type DraftMenu,
  type KitchenRiskKind,
} from '@menu/contract';
import { isLanguageCode, type AllergenCode } from '@menu/food';
import type { MenuContent } from '../menus/menu-content';

export function convertDraftToContent(menu: DraftMenu, currency: string): MenuContent {
  const dishes = menu.dishes.map((dish) => {
    const { id, section, name, description, ingredients, price, isSoldOut } = dish;
    return {
      id,
      section,
      name,
      description,
      ingredients,
      price,
      currency,
      isSoldOut,
      declaration: getDeclaration(dish),
    };
  });
  return { ...menu, dishes, kitchenRisks: listKitchenRisks(menu.kitchenRisks) };
}

export function convertContentToDraft(content: MenuContent): DraftMenu {
  const { components = [], kitchenRisks = [], corrections = [] } = content;
  const listRiskAllergens = (kind: KitchenRiskKind): AllergenCode[] =>
    kitchenRisks.filter((risk) => risk.kind === kind).flatMap((risk) => risk.allergenCodes);
  const dishes = content.dishes.map(({ declaration, currency, ...dish }) =>
    createDraftDish({
      ...dish,
      ingredients: [...dish.ingredients],
      ...normaliseDeclaration(declaration?.contains ?? [], declaration?.mayContain ?? []),
      isConfirmed: declaration?.isComplete ?? false,
    }),
  );
  return {
    dishes: groupDishesBySection(dishes),
    components: components.map(({ name, ingredients }) => ({ name, ingredients: [...ingredients] })),
    kitchenRisks: {
      shared_fryer: listRiskAllergens('shared_fryer'),
      shared_kitchen: listRiskAllergens('shared_kitchen'),
    },
    corrections: corrections.flatMap(({ language, ...texts }) =>
      isLanguageCode(language) ? { language, ...texts } : [],
    ),
  };
}

import {
  analyseDish,
  listOpenQuestions,
  summariseAllergens,
  type AllergenCode,
  type DishInput,
  type OpenQuestion,
} from '@menu/food';
import { KITCHEN_RISK_KINDS, type DraftDish, type DraftMenu } from './draft-menu';

export interface DishReview {
  /** Allergens that the dish's text and components make certain, whatever the kitchen declares. */
  found: AllergenCode[];
  /** Allergens that the text, the components or a kitchen-wide risk make possible. */
  possible: AllergenCode[];
  /** Found allergens that the declaration denies or lowers to "may contain". They stay red for diners. */
  contradicted: AllergenCode[];
  openQuestions: OpenQuestion[];
  /** At least one of the 14 allergens is green. */
  isGreenEligible: boolean;
}

export function getDeclaration({ contains, mayContain, isConfirmed }: DraftDish): DishInput['declaration'] {
  return { contains, mayContain, isComplete: isConfirmed };
}

export function listKitchenRisks(kitchenRisks: DraftMenu['kitchenRisks']): DishInput['kitchenRisks'] {
  return KITCHEN_RISK_KINDS.map((kind) => ({ kind, allergenCodes: kitchenRisks[kind] })).filter(
    ({ allergenCodes }) => allergenCodes.length > 0,
  );
}

/** What the lexicon makes of a draft dish. The editor runs it as the owner types, the server for the whole menu. */
export function reviewDish(
  dish: DraftDish,
  menu: Pick<DraftMenu, 'components' | 'kitchenRisks'>,
  languages: readonly string[],
): DishReview {
  const facts = analyseDish(
    {
      ...dish,
      declaration: getDeclaration(dish),
      components: menu.components,
      kitchenRisks: listKitchenRisks(menu.kitchenRisks),
    },
    languages,
  );
  const { contains: found, possible } = summariseAllergens({
    ...facts,
    evidence: facts.evidence.filter(({ kind }) => kind !== 'declared'),
  });
  return {
    found,
    possible,
    contradicted: found.filter(
      (code) => !dish.contains.includes(code) && (dish.isConfirmed || dish.mayContain.includes(code)),
    ),
    openQuestions: dish.isConfirmed && facts.hasIngredients ? [] : listOpenQuestions(facts),
    isGreenEligible: summariseAllergens(facts).clear.length > 0,
  };
}

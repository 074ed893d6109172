import { getCertainAllergens, getComposition } from '../../graph/composition';
import { subtractIds } from '../../graph/id-lists';
import type { LanguageCode } from '../../languages';
import { listFoodIds } from '../terms/list-food-ids';
import { type Fragment, joinFragments } from './fragments';

/** Whether `joinedIds` add no allergen to `foodIds`, and contain each of theirs at least often. */
function hasSameAllergens(joinedIds: readonly string[], foodIds: readonly string[]): boolean {
  const allergens = foodIds.flatMap(getCertainAllergens);
  const joinedAllergens = joinedIds.flatMap(getCertainAllergens);
  const usualIds = joinedIds.flatMap((foodId) => getComposition(foodId).often ?? []);
  return (
    subtractIds(joinedAllergens, allergens).length === 0 &&
    subtractIds(allergens, [...joinedAllergens, ...usualIds]).length === 0
  );
}

/** Two foods can join into the name of a third: butter with almonds must not become "almond butter". */
export function preservesAllergens(fragments: readonly Fragment[], language: LanguageCode): boolean {
  const translatedFragments = fragments.map((fragment) =>
    !fragment.word || fragment.word.nameOrigin === 'target' ? fragment : { text: ',' },
  );
  const foodIds = translatedFragments.flatMap(({ word }) => word?.foodId ?? []);
  const joinedIds = listFoodIds(joinFragments(translatedFragments), language);
  if (hasSameAllergens(joinedIds, foodIds)) return true;
  const separateIds = translatedFragments.flatMap(({ word, text }) =>
    word ? listFoodIds(text, language) : [],
  );
  return hasSameAllergens(joinedIds, separateIds);
}

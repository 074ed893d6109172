import { getCertainAllergens, getCertainIds } from '../../graph/composition';
import { getFoodEntry, getIdentityIds, isKindOf, isMenuWord } from '../../graph/food-graph';
import { hasCommonId, subtractIds } from '../../graph/id-lists';
import type { FoodSense } from '../../lexicon/dictionary';
import type { Term } from '../../lexicon/match-terms';
import { hasTrait } from '../food-traits';
import { getRole, hasNounSense, isMeatOrSeafood } from '../word-predicates';

export function listPartIds(parts: readonly Term[]): string[] {
  return parts.flatMap(({ foods, marker }) => (marker ? [] : (foods[0]?.foodId ?? [])));
}

/** Whether the part names the food itself or one of its kinds. */
export function isGeneralPart({ foods }: Term, foodId: string): boolean {
  const generalId = getFoodEntry(foodId).translateAs ?? foodId;
  return foods.some((sense) => {
    const partId = getFoodEntry(sense.foodId).translateAs ?? sense.foodId;
    return !sense.isVariety && (isKindOf(foodId, sense.foodId) || isKindOf(generalId, partId));
  });
}

function addsAllergen(partIds: readonly string[], foodId: string): boolean {
  return subtractIds(partIds.flatMap(getCertainAllergens), getCertainAllergens(foodId)).length > 0;
}

/** Whether the graph entry has the part, or a kind of it, as its kind or among its ingredients. */
export function isInRecipe(partId: string, foodId: string): boolean {
  const { is = [], always = [], often = [] } = getFoodEntry(foodId);
  return [foodId, ...is, ...always, ...often].some((id) => isKindOf(id, partId) || isKindOf(partId, id));
}

/** Whether a part names a food that is only a comparison, as in "beef tomato" and "fromage tartare". */
export function hasFigurativePart(parts: readonly Term[], foodId: string): boolean {
  const otherParts = parts.filter((part) => !isGeneralPart(part, foodId));
  const otherIds = listPartIds(otherParts).filter((id) => !isMenuWord(id) && id !== foodId);
  const hasConnective = parts.some(({ marker }) => marker === 'with' || marker === 'in' || marker === 'and');
  if (hasTrait({ foodId }, 'species') && !hasConnective && !getFoodEntry(foodId).always)
    return otherIds.length > 0;

  const addedIds = otherIds.filter((id) => !isInRecipe(id, foodId));
  const addedDishIds = addedIds.filter((id) => isKindOf(id, 'dish'));
  // A name may call its food by another form ("apple tart" for a pie), but not beside the food's own kind.
  if (addedDishIds.length > 0 && otherParts.length < parts.length && !hasConnective) return true;
  return addsAllergen(subtractIds(addedIds, addedDishIds), foodId);
}

/**
 * Whether a part matches a food by its spelling alone: the hare of "lamshaas", the ice cream of "Eiswein".
 * Only a plant or a seasoning may flavour a food whose entry does not mention it.
 */
export function hasUnsupportedPart(parts: readonly Term[], foodId: string): boolean {
  const sourceIds = [foodId, ...listPartIds(parts)]
    .flatMap(getIdentityIds)
    .flatMap((id) => getFoodEntry(id).sources ?? []);
  const isAnimalFood = hasCommonId(getCertainIds(foodId), ['meat', 'seafood']);
  const isSupported = (part: FoodSense): boolean => {
    const id = part.foodId;
    const isCut = getFoodEntry(id).sources?.includes('meat');
    if (isMenuWord(id)) return !hasTrait(part, 'unit') && (!isCut || isAnimalFood || isMenuWord(foodId));
    if (isInRecipe(id, foodId) || hasCommonId(getIdentityIds(id), sourceIds)) return true;
    if (part.isVariety) return false;
    if (isKindOf(id, 'dish')) return isKindOf(foodId, 'dish');
    return !isMeatOrSeafood(part) && !isMeatOrSeafood({ foodId });
  };
  const hasConnective = parts.some(({ marker }) => marker === 'with' || marker === 'in');
  const otherParts = parts.filter((part) => !part.marker && !isGeneralPart(part, foodId));
  return !hasConnective && !otherParts.flatMap(({ foods }) => foods.slice(0, 1)).every(isSupported);
}

/** Whether the parts are the general food and words that narrow it: "smoked paprika", "arroz bomba". */
export function describesVariety(parts: readonly Term[], foodId: string): boolean {
  return (
    parts.some((part) => isGeneralPart(part, foodId)) &&
    !hasFigurativePart(parts, foodId) &&
    !hasUnsupportedPart(parts, foodId)
  );
}

function describesMethod(parts: readonly Term[]): boolean {
  // "Alla diavola" is a way of cooking, although "diavola" alone is a pizza.
  if (listPartIds(parts).some((id) => isKindOf(id, 'dish'))) return false;
  const endsWithMethod = hasTrait(parts[parts.length - 1]?.foods[0], 'method');
  return !parts.some(hasNounSense) || parts[0]?.marker !== undefined || endsWithMethod;
}

/** Whether the parts say what the graph says of the food: "zuppa di cozze" does, and "crema catalana" does not. */
export function describesFood(parts: readonly Term[], foodId: string): boolean {
  if (getRole({ foodId }) !== 'noun') return describesMethod(parts);
  const partIds = listPartIds(parts);
  const foodPartIds = partIds.filter((id) => !isMenuWord(id));
  if (foodPartIds.length === 0) return isMenuWord(foodId);

  const ingredientIds = foodPartIds.filter((id) => !isKindOf(id, 'dish'));
  const addedIds = ingredientIds.filter((id) => !isInRecipe(id, foodId));
  // "わらび餅" has no fiddleheads.
  if (isKindOf(foodId, 'dessert'))
    return addedIds.length === 0 && (foodPartIds.length > 1 || ingredientIds.length === 0);
  if (hasFigurativePart(parts, foodId) || addedIds.some((id) => isKindOf(id, 'meat'))) return false;
  if (ingredientIds.length < foodPartIds.length) return true;
  // "Isterband" is a sausage, which "lard ribbon" does not say.
  if (!isKindOf(foodId, 'dish'))
    return (
      foodPartIds.length > 1 || !getFoodEntry(foodId).is || parts.some((part) => isGeneralPart(part, foodId))
    );
  if (ingredientIds.every((id) => hasTrait({ foodId: id }, 'seasoning'))) return false;
  // Parts that name no dish would hide the batter of "midye tava", or that "crema de calabaza" is a soup.
  const hiddenAllergens = subtractIds(getCertainAllergens(foodId), partIds.flatMap(getCertainAllergens));
  return hiddenAllergens.length === 0 && !isKindOf(foodId, 'soup') && !isKindOf(foodId, 'fritter');
}

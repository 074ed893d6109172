import { getCertainIds } from '../../graph/composition';
import { getCoreEntries, getFoodEntry, isKindOf, isMenuWord } from '../../graph/food-graph';
import type { Term } from '../../lexicon/match-terms';
import { hasTrait } from '../food-traits';
import { getRole } from '../word-predicates';
import { type EnglishName, findEnglishName } from './english-names';
import { isInRecipe, listPartIds } from './literal-parts';

/** Whether the name of `foodId` implies `otherId`: "tomato sauce" implies tomato, and "親子" does not imply egg. */
function impliesFood(foodId: string, otherId: string): boolean {
  const { translateAs = foodId, isSimple, often = [] } = getFoodEntry(foodId);
  const generalId = getFoodEntry(otherId).translateAs ?? otherId;
  if (isKindOf(foodId, generalId) || (isSimple && often.includes(otherId))) return true;
  if (findEnglishName(foodId)?.foodIds.join() === otherId) return true;
  const hasPlainMeaning = getCoreEntries().has(translateAs) || getFoodEntry(foodId).always?.length === 1;
  return hasPlainMeaning && getCertainIds(translateAs).includes(generalId);
}

function areRelated(firstId: string, secondId: string): boolean {
  const areMethods = hasTrait({ foodId: firstId }, 'method') && hasTrait({ foodId: secondId }, 'method');
  return areMethods || impliesFood(firstId, secondId) || impliesFood(secondId, firstId);
}

function listUnrelatedIds(ids: readonly string[], otherIds: readonly string[]): string[] {
  return ids.filter((id) => !otherIds.some((otherId) => areRelated(id, otherId)));
}

/** Whether the English name confirms that each part is meant literally: the "sauer" of "Sauerbraten" is not. */
export function confirmsParts({ foodIds }: EnglishName, parts: readonly Term[], foodId: string): boolean {
  return listUnrelatedIds(listPartIds(parts), foodIds).every((id) => isInRecipe(id, foodId));
}

/**
 * Whether a dish's English name translates the source name, in that both name the same ingredients. Otherwise it
 * describes the dish: "Tafelspitz" does not say "boiled beef".
 */
export function translatesName({ foodIds }: EnglishName, parts: readonly Term[], foodId: string): boolean {
  const sourceIds = parts
    .flatMap(({ foods, possibleFoods }) => [...foods, ...possibleFoods])
    .flatMap((sense) => (sense.foodId === foodId ? [] : sense.foodId));
  const addedIds = listUnrelatedIds(foodIds, sourceIds);
  if (addedIds.length === foodIds.length && getFoodEntry(foodId).internationalNames) return false;

  // One added word may say what form the dish has, in place of one that is dropped: "crema de calabaza" is a soup.
  const isForm = (id: string): boolean =>
    isKindOf(foodId, 'dish') && (isKindOf(id, 'dish') || id === 'sauce');
  const isIngredient = (id: string): boolean => !isMenuWord(id) && !isForm(id) && !isKindOf(foodId, id);
  const addedFormCount = addedIds.filter(isForm).length;
  const droppedIds = listUnrelatedIds(listPartIds(parts), foodIds);
  // One noun may stand for another: the "mare" of "insalata di mare" is seafood.
  const isSubstitution =
    addedIds.length === 1 &&
    droppedIds.length === 1 &&
    droppedIds.every((id) => getRole({ foodId: id }) === 'noun');
  if (isSubstitution && foodIds.length > 1) return true;
  return (
    !addedIds.some(isIngredient) &&
    addedFormCount <= 1 &&
    droppedIds.filter(isIngredient).length <= addedFormCount
  );
}

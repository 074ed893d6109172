import { getFoodEntry, isKindOf, isMenuWord } from '../../graph/food-graph';
import { findNameEntry } from '../../lexicon/food-names';
import type { Term } from '../../lexicon/match-terms';
import type { LanguagePair } from '../language-pair';
import { hasKind } from '../word-predicates';
import { confirmsParts } from './compare-names';
import { findEnglishName } from './english-names';
import { describesFood, describesVariety, hasUnsupportedPart, listPartIds } from './literal-parts';
import { hasReadableScript } from './loan-names';

/** A shorter unknown part of a closed compound is an ending or a coincidence. */
const MIN_KEPT_PART_LENGTH = 4;

function hasTargetName({ foods, marker }: Term, { to }: LanguagePair): boolean {
  return (
    marker !== undefined || foods.some(({ foodId }) => findNameEntry(foodId, to) ?? findEnglishName(foodId))
  );
}

/** A part that spells a preposition at the end of a name is some other word. */
function isWellFormed(parts: readonly Term[]): boolean {
  const lastPart = parts[parts.length - 1];
  return lastPart !== undefined && (!lastPart.marker || lastPart.marker.endsWith('_suffix'));
}

/** Whether the parts are the general food and words that are either translatable or fit to stay as written. */
export function isSplittableVariety(
  text: string,
  parts: readonly Term[],
  foodId: string,
  languages: LanguagePair,
): boolean {
  const canBeKept = ({ start, end }: Term): boolean => {
    const isWholeWord = !/\p{L}/u.test(text.charAt(start - 1) + text.charAt(end));
    return (
      hasReadableScript(text.slice(start), languages) && (isWholeWord || end - start >= MIN_KEPT_PART_LENGTH)
    );
  };
  return (
    isWellFormed(parts) &&
    describesVariety(parts, foodId) &&
    parts.every((part) => hasTargetName(part, languages) || canBeKept(part))
  );
}

/** Whether a variety describes itself without naming its general food, as "apple tart" does. */
export function isTransparentVariety(
  parts: readonly Term[],
  foodId: string,
  languages: LanguagePair,
): boolean {
  return (
    isWellFormed(parts) &&
    parts.every((part) => hasTargetName(part, languages)) &&
    describesFood(parts, foodId) &&
    !hasUnsupportedPart(parts, foodId)
  );
}

/** Whether the name describes its food in words that can each be translated: "risotto ai funghi". */
export function isTransparentName(parts: readonly Term[], foodId: string, languages: LanguagePair): boolean {
  const partIds = listPartIds(parts);
  const unnamedParts = parts.filter((part) => !hasTargetName(part, languages));
  const areUsable = unnamedParts.length < 2 && unnamedParts.every(({ foods }) => hasKind(foods[0], 'dish'));
  if (!isWellFormed(parts) || !areUsable || partIds.includes(foodId) || !describesFood(parts, foodId))
    return false;
  const englishName = findEnglishName(foodId);
  if (englishName) return confirmsParts(englishName, parts, foodId);
  const namesIngredient = partIds.some((id) => !isMenuWord(id) && !isKindOf(id, 'dish'));
  return namesIngredient || !isKindOf(foodId, 'dish') || !getFoodEntry(foodId).internationalNames;
}

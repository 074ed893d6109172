import { getCoreEntries, getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import type { FoodSense } from '../lexicon/dictionary';
import { findNameEntry } from '../lexicon/food-names';
import type { Term } from '../lexicon/match-terms';
import { confirmsParts } from './compare-names';
import { findEnglishName } from './english-names';
import type { LanguagePair } from './language-pair';
import {
  describesFood,
  describesVariety,
  hasUnsupportedPart,
  isGeneralPart,
  isInRecipe,
  listPartIds,
} from './literal-parts';
import { isReadable, lacksAccents } from './own-names';
import { shiftTerms, splitTerm } from './split-term';
import { hasKind } from './word-roles';

/** A shorter unknown part of a closed compound is an ending or a coincidence. */
const MIN_KEPT_PART_LENGTH = 4;

function createUnknownPart(part: Term): Term {
  return { ...part, type: 'unknown', foods: [] };
}

/** Keeps the senses of a part that its food's entry supports: the "nöt" of "nötkärnor" is nut, not beef. */
function narrowSenses(part: Term, text: string, foodId: string, language: LanguageCode): Term {
  const supportedSenses = part.foods.filter((sense) => isInRecipe(sense.foodId, foodId));
  if (supportedSenses.length > 0) return { ...part, foods: supportedSenses };
  // The "lang" of "rau lang" is not "làng".
  const isOtherWord =
    part.foods[0] && lacksAccents(text.slice(part.start, part.end), part.foods[0].foodId, language);
  return isOtherWord && !lacksAccents(text, foodId, language) ? createUnknownPart(part) : part;
}

/** Splits a name, and again each part that is a shorter name of the same food but not that of its general kind. */
export function splitName(text: string, { foodId, isVariety }: FoodSense, language: LanguageCode): Term[] {
  const parts = splitTerm(text, language).map((part) => narrowSenses(part, text, foodId, language));
  if (parts.length < 2) return [];
  return parts.flatMap((part) => {
    const [sense] = part.foods;
    if (sense?.foodId !== foodId || (isVariety && !sense.isVariety)) return part;
    const subparts = splitName(text.slice(part.start, part.end), sense, language);
    if (isVariety ? describesVariety(subparts, foodId) : subparts.length > 0)
      return shiftTerms(subparts, part.start);
    // In "queijo da serra" the last word is a variety by itself, and would repeat the general name.
    return isVariety ? createUnknownPart(part) : part;
  });
}

/** Gives each part that is a cuisine's own compound the foods inside it: the liver in "Leberknödelsuppe". */
export function addInnerFoods(text: string, parts: readonly Term[], language: LanguageCode): Term[] {
  return parts.map((part) => {
    const [sense] = part.foods;
    const subparts =
      sense && !getCoreEntries().has(sense.foodId)
        ? splitName(text.slice(part.start, part.end), sense, language)
        : [];
    return { ...part, possibleFoods: [...part.possibleFoods, ...subparts.flatMap(({ foods }) => foods)] };
  });
}

function hasName({ foods, marker }: Term, { to }: LanguagePair): boolean {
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
    return isReadable(text.slice(start), languages) && (isWholeWord || end - start >= MIN_KEPT_PART_LENGTH);
  };
  return (
    isWellFormed(parts) &&
    describesVariety(parts, foodId) &&
    parts.every((part) => hasName(part, languages) || canBeKept(part))
  );
}

/** Reads the word beside the general food as a name, whatever else it means: the "bomba" of "arroz bomba". */
export function markVarietyName(text: string, parts: readonly Term[], foodId: string): Term[] {
  if (parts.length !== 2 || !text.includes(' ')) return [];
  return parts.map((part) => (part.marker || isGeneralPart(part, foodId) ? part : createUnknownPart(part)));
}

/** Whether a variety describes itself without naming its general food, as "apple tart" does. */
export function isTransparentVariety(
  parts: readonly Term[],
  foodId: string,
  languages: LanguagePair,
): boolean {
  return (
    isWellFormed(parts) &&
    parts.every((part) => hasName(part, languages)) &&
    describesFood(parts, foodId) &&
    !hasUnsupportedPart(parts, foodId)
  );
}

/** Whether the name describes its food in words that can each be translated: "risotto ai funghi". */
export function isTransparentName(parts: readonly Term[], foodId: string, languages: LanguagePair): boolean {
  const partIds = listPartIds(parts);
  const unnamedParts = parts.filter((part) => !hasName(part, languages));
  const areUsable = unnamedParts.length < 2 && unnamedParts.every(({ foods }) => hasKind(foods[0], 'dish'));
  if (!isWellFormed(parts) || !areUsable || partIds.includes(foodId) || !describesFood(parts, foodId))
    return false;
  const englishName = findEnglishName(foodId);
  if (englishName) return confirmsParts(englishName, parts, foodId);
  const namesIngredient = partIds.some((id) => !isMenuWord(id) && !isKindOf(id, 'dish'));
  return namesIngredient || !isKindOf(foodId, 'dish') || !getFoodEntry(foodId).internationalNames;
}

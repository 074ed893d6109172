import { getCoreEntries } from '../../graph/food-graph';
import type { LanguageCode } from '../../languages';
import type { FoodSense } from '../../lexicon/dictionary';
import { matchSubterms, type Term } from '../../lexicon/match-terms';
import { createUnknownTerm, shiftTerms } from '../terms/create-terms';
import { describesVariety, isGeneralPart, isInRecipe } from './literal-parts';
import { lacksAccents } from './spellings';

/** Keeps the senses of a part that its food's entry supports: the "nöt" of "nötkärnor" is nut, not beef. */
function narrowSenses(part: Term, text: string, foodId: string, language: LanguageCode): Term {
  const supportedSenses = part.foods.filter((sense) => isInRecipe(sense.foodId, foodId));
  if (supportedSenses.length > 0) return { ...part, foods: supportedSenses };
  // The "lang" of "rau lang" is not "làng".
  const isOtherWord =
    part.foods[0] && lacksAccents(text.slice(part.start, part.end), part.foods[0].foodId, language);
  return isOtherWord && !lacksAccents(text, foodId, language) ? createUnknownTerm(part) : part;
}

/** Splits a name, and again each part that is a shorter name of the same food but not that of its general kind. */
export function splitName(text: string, { foodId, isVariety }: FoodSense, language: LanguageCode): Term[] {
  const parts = matchSubterms(text, language).map((part) => narrowSenses(part, text, foodId, language));
  if (parts.length < 2) return [];
  return parts.flatMap((part) => {
    const [sense] = part.foods;
    if (sense?.foodId !== foodId || (isVariety && !sense.isVariety)) return part;
    const subparts = splitName(text.slice(part.start, part.end), sense, language);
    if (isVariety ? describesVariety(subparts, foodId) : subparts.length > 0)
      return shiftTerms(subparts, part.start);
    // In "queijo da serra" the last word is a variety by itself, and would repeat the general name.
    return isVariety ? createUnknownTerm(part) : part;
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

/** Reads the word beside the general food as a name, whatever else it means: the "bomba" of "arroz bomba". */
export function markVarietyName(text: string, parts: readonly Term[], foodId: string): Term[] {
  if (parts.length !== 2 || !text.includes(' ')) return [];
  return parts.map((part) => (part.marker || isGeneralPart(part, foodId) ? part : createUnknownTerm(part)));
}

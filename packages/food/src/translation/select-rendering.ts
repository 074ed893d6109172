import type { NameEntry } from '../data/data-schemas';
import { getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import type { FoodSense } from '../lexicon/dictionary';
import { findNameEntry, getNameEntries } from '../lexicon/food-names';
import type { Term } from '../lexicon/match-terms';
import { confirmsParts, translatesName } from './compare-names';
import { containsName, findEnglishName, isTranslatable } from './english-names';
import type { LanguagePair } from './language-pair';
import {
  describesFood,
  describesVariety,
  hasUnsupportedPart,
  listPartIds,
  narrowSenses,
} from './literal-parts';
import { createLoanEntry, findSpelling, getOwnName, getSourceSpelling, isReadable } from './own-names';
import { shiftTerms, splitTerm } from './split-term';
import type { Word } from './syntax-tree';
import { hasKind } from './word-roles';

export interface NameRendering {
  nameOrigin: Word['nameOrigin'];
  entry: NameEntry;
  varietyName?: string;
}

/** How a name is translated: whole, or by `parts`, whose offsets are relative to the name. */
export type Rendering = NameRendering | { parts: Term[] };

/** A shorter unknown part of a closed compound is an ending or a coincidence. */
const MIN_KEPT_PART_LENGTH = 4;

/** Splits a name, and again each part that is a shorter name of the same food but not that of its general kind. */
function splitName(text: string, { foodId, isVariety }: FoodSense, language: LanguageCode): Term[] {
  const parts = splitTerm(text, language).map((part) => narrowSenses(part, foodId));
  if (parts.length < 2) return [];
  return parts.flatMap((part) => {
    const [sense] = part.foods;
    if (sense?.foodId !== foodId || (isVariety && !sense.isVariety)) return part;
    const subparts = splitName(text.slice(part.start, part.end), sense, language);
    const isUseful = isVariety ? describesVariety(subparts, foodId) : subparts.length > 0;
    return isUseful ? shiftTerms(subparts, part.start) : part;
  });
}

function hasName({ foods, marker }: Term, { to }: LanguagePair): boolean {
  return (
    marker !== undefined || foods.some(({ foodId }) => findNameEntry(foodId, to) ?? findEnglishName(foodId))
  );
}

/** Whether the parts are the general food and words that are either translatable or fit to stay as written. */
function isSplittableVariety(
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
    describesVariety(parts, foodId) && parts.every((part) => hasName(part, languages) || canBeKept(part))
  );
}

/** Whether the target language names the food only by a `translateAs` entry that is more general. */
function hasOnlyGeneralName(foodId: string, { from, to }: LanguagePair): boolean {
  const { translateAs, englishName, internationalNames } = getFoodEntry(foodId);
  if (!translateAs || foodId in getNameEntries(to)) return false;
  // A cuisine can shadow a core food's own name, to give it another recipe.
  if (getNameEntries(from)[foodId]?.name === findNameEntry(translateAs, from)?.name) return false;
  if (englishName) return englishName !== findNameEntry(translateAs, 'en')?.name;
  return internationalNames !== undefined && isKindOf(foodId, translateAs);
}

/** Whether the name describes its food in words that can each be translated: "risotto ai funghi". */
function isTransparentName(parts: readonly Term[], foodId: string, languages: LanguagePair): boolean {
  const partIds = listPartIds(parts);
  const isUsable = (part: Term): boolean => hasName(part, languages) || hasKind(part.foods[0], 'dish');
  if (
    parts.length === 0 ||
    partIds.includes(foodId) ||
    !parts.every(isUsable) ||
    !describesFood(parts, foodId)
  )
    return false;
  const englishName = findEnglishName(foodId);
  if (englishName) return confirmsParts(englishName, parts, foodId);
  const namesIngredient = partIds.some((id) => !isMenuWord(id) && !isKindOf(id, 'dish'));
  return namesIngredient || !isKindOf(foodId, 'dish') || !getFoodEntry(foodId).internationalNames;
}

/** Gives the general name followed by the specific one, unless the specific one already includes it. */
function renderWithGeneralName(
  entry: NameEntry,
  varietyName: string,
  foodId: string,
  { to }: LanguagePair,
): NameRendering {
  return containsName(` ${varietyName} `, ` ${entry.name} `)
    ? { nameOrigin: 'target', entry: createLoanEntry(varietyName, foodId, to) }
    : { nameOrigin: 'target', entry, varietyName };
}

/** Renders a cuisine's food that has no exact name in the target language. */
function renderUnnamedFood(text: string, parts: Term[], foodId: string, languages: LanguagePair): Rendering {
  const { from, to } = languages;
  const ownName = getOwnName(text, foodId, languages);
  const loanEntry = createLoanEntry(ownName, foodId, to);
  const englishName = findEnglishName(foodId);
  const isRecipe = isKindOf(foodId, 'dish') || isKindOf(foodId, 'drink');
  const isTransparent = isTransparentName(parts, foodId, languages);
  // An inflected compound splits less well than its dictionary form.
  const lemma = findSpelling(text, foodId, from) ?? findNameEntry(foodId, from)?.name ?? text;

  if (
    englishName &&
    (!isRecipe ||
      [parts, splitName(lemma, { foodId }, from)].some((terms) => translatesName(englishName, terms, foodId)))
  ) {
    if (to === 'en') return { nameOrigin: 'english', entry: englishName.entry };
    // The source's own connectives say how the parts relate, which an English compound does not.
    if (isTransparent && parts.some(({ marker }) => marker)) return { parts };
    if (isTranslatable(englishName, foodId, ownName)) return { nameOrigin: 'english', entry: loanEntry };
  }
  if (isTransparent || (!isKindOf(foodId, 'dish') && isSplittableVariety(text, parts, foodId, languages)))
    return { parts };
  const generalEntry = findNameEntry(foodId, to);
  return generalEntry
    ? renderWithGeneralName(generalEntry, ownName, foodId, languages)
    : { nameOrigin: 'source', entry: loanEntry };
}

function findExactEntry(foodId: string, languages: LanguagePair): NameEntry | undefined {
  return hasOnlyGeneralName(foodId, languages) ? undefined : findNameEntry(foodId, languages.to);
}

function renderVariety(
  text: string,
  sourceParts: Term[],
  foodId: string,
  languages: LanguagePair,
): Rendering {
  // In "queijo da serra" the last word is a variety by itself, and would repeat the general name.
  const parts = sourceParts.map((part): Term =>
    part.foods[0]?.isVariety && part.foods[0].foodId === foodId
      ? { ...part, type: 'unknown', foods: [] }
      : part,
  );
  const isTransparent =
    parts.length > 0 &&
    parts.every((part) => hasName(part, languages)) &&
    describesFood(parts, foodId) &&
    !hasUnsupportedPart(parts, foodId);
  if (isTransparent || isSplittableVariety(text, parts, foodId, languages)) return { parts };

  const varietyName = getSourceSpelling(text, foodId, languages.from);
  const entry = findExactEntry(foodId, languages);
  if (entry) return renderWithGeneralName(entry, varietyName, foodId, languages);
  const rendering = renderUnnamedFood(text, [], foodId, languages) as NameRendering;
  const keepsText = rendering.nameOrigin === 'source' && isReadable(text, languages);
  return keepsText ? rendering : { ...rendering, varietyName };
}

/** Selects the most natural translation of a name that neither drops nor adds a food. */
export function selectRendering(text: string, sense: FoodSense, languages: LanguagePair): Rendering {
  const { foodId, isVariety } = sense;
  const entry = findExactEntry(foodId, languages);
  if (entry && !isVariety) return { nameOrigin: 'target', entry };
  const sharedName = findSpelling(text, foodId, languages.to);
  if (sharedName) {
    // Dictionaries list many proper names in lower case.
    const name =
      isVariety && sharedName === sharedName.toLowerCase()
        ? getSourceSpelling(text, foodId, languages.from)
        : sharedName;
    return { nameOrigin: 'target', entry: createLoanEntry(name, foodId, languages.to) };
  }
  const parts = splitName(text, sense, languages.from);
  return (isVariety ? renderVariety : renderUnnamedFood)(text, parts, foodId, languages);
}

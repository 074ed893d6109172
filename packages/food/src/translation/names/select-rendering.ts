import type { NameEntry } from '../../data/data-schemas';
import { getFoodEntry, isKindOf } from '../../graph/food-graph';
import type { FoodSense } from '../../lexicon/dictionary';
import { findNameEntry } from '../../lexicon/food-names';
import { getGrammar } from '../../lexicon/load-dictionary';
import type { Term } from '../../lexicon/match-terms';
import { capitalisesNouns } from '../capitalise-text';
import type { LanguagePair } from '../language-pair';
import type { Word } from '../word';
import { getRole } from '../word-predicates';
import { translatesName } from './compare-names';
import { type EnglishName, findEnglishName } from './english-names';
import { findExactEntry } from './find-exact-entry';
import { createLoanEntry, getLoanName, hasReadableScript } from './loan-names';
import { containsName, findSpelling, getSourceSpelling } from './spellings';
import { addInnerFoods, markVarietyName, splitName } from './split-name';
import { isTranslatable } from './translatable-names';
import { isSplittableVariety, isTransparentName, isTransparentVariety } from './transparent-names';

export interface NameRendering {
  nameOrigin: Word['nameOrigin'];
  entry: NameEntry;
  varietyName?: string;
}

/** How a name is translated: whole, or by `parts`, whose offsets are relative to the name. */
export type Rendering = NameRendering | { parts: Term[] };

function isRecipe(foodId: string): boolean {
  return isKindOf(foodId, 'dish') || isKindOf(foodId, 'drink');
}

/** The English name, unless it is the description of a dish that has a proper name. */
function findEquivalentName(text: string, foodId: string, languages: LanguagePair): EnglishName | null {
  const englishName = findEnglishName(foodId);
  // A dish in another script has a romanisation only if it is known by that name.
  const hasOwnName = hasReadableScript(text, languages) || getFoodEntry(foodId).internationalNames;
  if (!englishName || !isRecipe(foodId) || !hasOwnName) return englishName;
  const { from } = languages;
  // An inflected compound splits less well than its dictionary form.
  const lemma = findSpelling(text, foodId, from) ?? findNameEntry(foodId, from)?.name ?? text;
  const isEquivalent = [text, lemma].some((name) =>
    translatesName(englishName, addInnerFoods(name, splitName(name, { foodId }, from), from), foodId),
  );
  return isEquivalent ? englishName : null;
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
  const englishName = findEquivalentName(text, foodId, languages);
  if (englishName && to === 'en') return { nameOrigin: 'english', entry: englishName.entry };

  // The source's own connectives say how the parts relate, which an English compound does not.
  const isTransparent = isTransparentName(parts, foodId, languages);
  if (isTransparent && parts.some(({ marker }) => marker)) return { parts };
  const loanName = getLoanName(text, foodId, languages);
  const loanEntry = createLoanEntry(loanName, foodId, to);
  const sourceNames = [text, ...(getFoodEntry(foodId).internationalNames ?? [])].join(' ');
  if (englishName && isTranslatable(englishName, foodId, sourceNames))
    return { nameOrigin: 'english', entry: loanEntry };

  // Without spaces, a name abbreviates what its English description spells out: "水煮鱼" is not boiled fish.
  const isAbbreviation =
    !englishName && findEnglishName(foodId) && getGrammar(from).wordSeparation === 'none';
  const isNamedKind =
    getRole({ foodId }) === 'noun' &&
    !isRecipe(foodId) &&
    isSplittableVariety(text, parts, foodId, languages);
  if ((isTransparent && !isAbbreviation) || isNamedKind) return { parts };
  const generalEntry = findNameEntry(foodId, to);
  return generalEntry
    ? renderWithGeneralName(generalEntry, loanName, foodId, languages)
    : { nameOrigin: 'source', entry: loanEntry };
}

function renderVariety(text: string, parts: Term[], foodId: string, languages: LanguagePair): Rendering {
  if (isTransparentVariety(parts, foodId, languages) || isSplittableVariety(text, parts, foodId, languages))
    return { parts };
  const namedParts = markVarietyName(text, parts, foodId);
  if (isSplittableVariety(text, namedParts, foodId, languages)) return { parts: namedParts };

  const varietyName = getSourceSpelling(text, foodId, languages.from);
  const entry = findExactEntry(foodId, languages);
  if (entry) return renderWithGeneralName(entry, varietyName, foodId, languages);
  const rendering = renderUnnamedFood(text, [], foodId, languages) as NameRendering;
  const keepsText = rendering.nameOrigin === 'source' && hasReadableScript(text, languages);
  return keepsText ? rendering : { ...rendering, varietyName };
}

/** Selects the most natural translation of a name that neither drops nor adds a food. */
export function selectRendering(text: string, sense: FoodSense, languages: LanguagePair): Rendering {
  const { foodId, isVariety } = sense;
  const entry = findExactEntry(foodId, languages);
  if (entry && !isVariety) return { nameOrigin: 'target', entry };
  const sharedName = findSpelling(text, foodId, languages.to);
  if (sharedName) {
    // Dictionaries list many proper names in lower case, so the source decides unless it capitalises every noun.
    const keepsCapitals =
      isVariety && sharedName === sharedName.toLowerCase() && !capitalisesNouns(languages.from);
    const name = keepsCapitals ? getSourceSpelling(text, foodId, languages.from) : sharedName;
    return { nameOrigin: 'target', entry: createLoanEntry(name, foodId, languages.to) };
  }
  const parts = splitName(text, sense, languages.from);
  if (isVariety) return renderVariety(text, parts, foodId, languages);
  return renderUnnamedFood(text, parts, foodId, languages);
}

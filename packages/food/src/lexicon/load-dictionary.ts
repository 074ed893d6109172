import { GRAMMAR_LOADERS, STOP_WORD_LOADERS } from '../data/data-loaders';
import type { MarkerId, NameEntry } from '../data/data-schemas';
import { getCuisineEntries } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { memoiseByKey } from '../memoise';
import { Dictionary, type Meaning } from './dictionary';
import { getNameEntries } from './food-names';
import { createMeaningGetter } from './meaning-map';

/** The language whose food names, with every cuisine's international names, match on any menu. */
export const LOAN_LANGUAGE = 'en';

export const getGrammar = memoiseByKey((language: LanguageCode) => GRAMMAR_LOADERS[language]());

const getSingularMeaning = createMeaningGetter({ isPlural: false });
const getPluralMeaning = createMeaningGetter({ isPlural: true });
const getAdjectiveMeaning = createMeaningGetter({ isModifier: true });
const getSynonymMeaning = createMeaningGetter({ isSynonym: true });
const getVarietyMeaning = createMeaningGetter({ isSynonym: true, isVariety: true });

function addNames(dictionary: Dictionary, names: readonly string[], meaning: Meaning): void {
  for (const name of names) dictionary.addName(name, meaning);
}

function addDerivedForms(
  dictionary: Dictionary,
  foodId: string,
  { modifier, adjective, forms }: NameEntry,
): void {
  if (modifier) dictionary.addName(modifier, foodId);
  if (adjective) dictionary.addName(adjective, getAdjectiveMeaning(foodId));
  if (!forms) return;
  for (const [formKey, form] of Object.entries(forms)) {
    dictionary.addName(
      form,
      formKey.endsWith('plural') ? getPluralMeaning(foodId) : getSingularMeaning(foodId),
    );
  }
}

function addNativeNames(dictionary: Dictionary, language: LanguageCode): void {
  const nameEntries = getNameEntries(language);
  const foodIds = Object.keys(nameEntries);
  // Primary names come first, so that they precede another food's synonym of the same spelling.
  for (const foodId of foodIds) {
    const { name, plural, isOutputOnly } = nameEntries[foodId] as NameEntry;
    if (isOutputOnly) continue;
    dictionary.addName(name, foodId);
    if (plural) dictionary.addName(plural, getPluralMeaning(foodId));
  }
  for (const foodId of foodIds) {
    const entry = nameEntries[foodId] as NameEntry;
    if (!entry.isOutputOnly) addDerivedForms(dictionary, foodId, entry);
    if (entry.synonyms) addNames(dictionary, entry.synonyms, getSynonymMeaning(foodId));
    if (entry.varieties) addNames(dictionary, entry.varieties, getVarietyMeaning(foodId));
  }
  for (const [marker, names] of Object.entries(getGrammar(language).markers)) {
    addNames(dictionary, names, { foods: [], marker: marker as MarkerId });
  }
  addNames(dictionary, STOP_WORD_LOADERS[language](), { foods: [], marker: undefined });
}

/** Two cuisines may share an international name, but none may add a sense to an English word. */
function isInternationalMeaning({ foods }: Meaning): boolean {
  return foods[0] !== undefined && !(foods[0].foodId in getNameEntries(LOAN_LANGUAGE));
}

function addInternationalNames(dictionary: Dictionary): void {
  getCuisineEntries().forEach(({ internationalNames }, foodId) => {
    if (!internationalNames) return;
    for (const name of internationalNames) dictionary.addName(name, foodId, isInternationalMeaning);
  });
}

export const getDictionary = memoiseByKey((language: LanguageCode): Dictionary => {
  const dictionary = new Dictionary(getGrammar(language));
  addNativeNames(dictionary, language);
  if (language === LOAN_LANGUAGE) addInternationalNames(dictionary);
  return dictionary;
});

import { GRAMMAR_LOADERS, STOP_WORD_LOADERS } from '../data/data-loaders';
import type { MarkerId, NameEntry } from '../data/data-schemas';
import { getCuisineEntries } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { memoiseByKey } from '../memoise';
import { Dictionary, type Meaning, type NameList } from './dictionary';
import { getNameEntries } from './food-names';
import { createMeaningGetter, type MeaningReference } from './meaning-map';

/** The language whose food names, with every cuisine's international names, match on any menu. */
export const LOAN_LANGUAGE = 'en';

export const getGrammar = memoiseByKey((language: LanguageCode) => GRAMMAR_LOADERS[language]());

const getSingularMeaning = createMeaningGetter({ isPlural: false });
const getPluralMeaning = createMeaningGetter({ isPlural: true });
const getAdjectiveMeaning = createMeaningGetter({ isModifier: true });
const getSynonymMeaning = createMeaningGetter({ isSynonym: true });
const getVarietyMeaning = createMeaningGetter({ isSynonym: true, isVariety: true });

function appendName(list: NameList, name: string, meaning: MeaningReference): void {
  list.names.push(name);
  list.meanings.push(meaning);
}

function appendNames(list: NameList, names: readonly string[], meaning: MeaningReference): void {
  for (const name of names) appendName(list, name, meaning);
}

function appendDerivedForms(list: NameList, foodId: string, { modifier, adjective, forms }: NameEntry): void {
  if (modifier) appendName(list, modifier, foodId);
  if (adjective) appendName(list, adjective, getAdjectiveMeaning(foodId));
  if (!forms) return;
  for (const [formKey, form] of Object.entries(forms)) {
    appendName(
      list,
      form,
      formKey.endsWith('plural') ? getPluralMeaning(foodId) : getSingularMeaning(foodId),
    );
  }
}

function listNativeNames(language: LanguageCode): NameList {
  const list: NameList = { names: [], meanings: [] };
  const nameEntries = getNameEntries(language);
  const foodIds = Object.keys(nameEntries);
  // Primary names come first, so that they precede another food's synonym of the same spelling.
  for (const foodId of foodIds) {
    const { name, plural, isOutputOnly } = nameEntries[foodId] as NameEntry;
    if (isOutputOnly) continue;
    appendName(list, name, foodId);
    if (plural) appendName(list, plural, getPluralMeaning(foodId));
  }
  for (const foodId of foodIds) {
    const entry = nameEntries[foodId] as NameEntry;
    if (!entry.isOutputOnly) appendDerivedForms(list, foodId, entry);
    if (entry.synonyms) appendNames(list, entry.synonyms, getSynonymMeaning(foodId));
    if (entry.varieties) appendNames(list, entry.varieties, getVarietyMeaning(foodId));
  }
  for (const [marker, names] of Object.entries(getGrammar(language).markers)) {
    appendNames(list, names, { foods: [], marker: marker as MarkerId });
  }
  appendNames(list, STOP_WORD_LOADERS[language](), { foods: [], marker: undefined });
  return list;
}

function listInternationalNames(): NameList {
  const list: NameList = { names: [], meanings: [] };
  getCuisineEntries().forEach(({ internationalNames }, foodId) => {
    if (internationalNames) appendNames(list, internationalNames, foodId);
  });
  return list;
}

/** Two cuisines may share an international name, but none may add a sense to an English word. */
function isInternationalMeaning({ foods }: Meaning): boolean {
  return foods[0] !== undefined && !(foods[0].foodId in getNameEntries(LOAN_LANGUAGE));
}

export const getDictionary = memoiseByKey((language: LanguageCode): Dictionary => {
  const dictionary = new Dictionary(getGrammar(language));
  dictionary.addNames(listNativeNames(language));
  if (language === LOAN_LANGUAGE) dictionary.addNames(listInternationalNames(), isInternationalMeaning);
  return dictionary;
});

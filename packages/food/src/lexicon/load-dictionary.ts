import { GRAMMAR_LOADERS, STOP_WORD_LOADERS } from '../data/data-loaders';
import type { MarkerId, NameEntry } from '../data/data-schemas';
import { getCuisineEntries } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { memoiseByKey } from '../memoise';
import { Dictionary, type FoodSense, type Meaning, type NameList } from './dictionary';
import { getNameEntries } from './food-names';

/** The language whose food names, with every cuisine's international names, match on any menu. */
export const LOAN_LANGUAGE = 'en';

export const getGrammar = memoiseByKey((language: LanguageCode) => GRAMMAR_LOADERS[language]());

function appendNames(list: NameList, names: readonly string[], meaning: Meaning): void {
  names.forEach((name) => {
    list.names.push(name);
    list.meanings.push(meaning);
  });
}

function appendForm(list: NameList, form: string, sense: FoodSense): void {
  appendNames(list, [form], { foods: [sense] });
}

function appendDerivedForms(list: NameList, foodId: string, { modifier, adjective, forms }: NameEntry): void {
  if (modifier) appendForm(list, modifier, { foodId });
  if (adjective) appendForm(list, adjective, { foodId, isModifier: true });
  if (!forms) return;
  for (const [formKey, form] of Object.entries(forms)) {
    appendForm(list, form, { foodId, isPlural: formKey.endsWith('plural') });
  }
}

function listNativeNames(language: LanguageCode): NameList {
  const list: NameList = { names: [], meanings: [] };
  const nameEntries = new Map(Object.entries(getNameEntries(language)));
  // Primary names come first, so that they precede another food's synonym of the same spelling.
  nameEntries.forEach(({ name, plural, isOutputOnly }, foodId) => {
    if (isOutputOnly) return;
    appendForm(list, name, { foodId });
    if (plural) appendForm(list, plural, { foodId, isPlural: true });
  });
  nameEntries.forEach((entry, foodId) => {
    if (!entry.isOutputOnly) appendDerivedForms(list, foodId, entry);
    if (entry.synonyms) appendNames(list, entry.synonyms, { foods: [{ foodId, isSynonym: true }] });
    if (entry.varieties)
      appendNames(list, entry.varieties, { foods: [{ foodId, isSynonym: true, isVariety: true }] });
  });
  for (const [marker, names] of Object.entries(getGrammar(language).markers)) {
    appendNames(list, names, { foods: [], marker: marker as MarkerId });
  }
  appendNames(list, STOP_WORD_LOADERS[language](), { foods: [] });
  return list;
}

function listInternationalNames(): NameList {
  const list: NameList = { names: [], meanings: [] };
  getCuisineEntries().forEach(({ internationalNames }, foodId) => {
    if (internationalNames) appendNames(list, internationalNames, { foods: [{ foodId }] });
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

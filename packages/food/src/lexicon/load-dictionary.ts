import { GRAMMAR_LOADERS, NAME_LOADERS, STOP_WORD_LOADERS } from '../data/data-loaders';
import type { MarkerId, NameEntry } from '../data/data-schemas';
import { getCuisineEntries } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { memoise } from '../memoise';
import { Dictionary } from './dictionary';

/** The language whose food names, with every cuisine's international names, match on any menu. */
export const LOAN_LANGUAGE = 'en';

function addPrimaryForms(dictionary: Dictionary, foodId: string, entry: NameEntry): void {
  dictionary.addFood(entry.name, { foodId });
  if (entry.plural) dictionary.addFood(entry.plural, { foodId, isPlural: true });
}

function addDerivedForms(dictionary: Dictionary, foodId: string, entry: NameEntry): void {
  if (entry.modifier) dictionary.addFood(entry.modifier, { foodId });
  if (entry.adjective) dictionary.addFood(entry.adjective, { foodId, isModifier: true });
  if (!entry.forms) return;
  for (const [formKey, form] of Object.entries(entry.forms)) {
    dictionary.addFood(form, { foodId, isPlural: formKey.endsWith('plural') });
  }
}

function addInternationalNames(dictionary: Dictionary): void {
  const nativeKeys = new Set(dictionary.meanings.keys());
  getCuisineEntries().forEach(({ internationalNames = [] }, foodId) => {
    for (const name of internationalNames) {
      if (!nativeKeys.has(dictionary.createKey(name))) dictionary.addFood(name, { foodId });
    }
  });
}

export const getGrammar = memoise((language: LanguageCode) => GRAMMAR_LOADERS[language]());

export const getDictionary = memoise((language: LanguageCode): Dictionary => {
  const dictionary = new Dictionary(getGrammar(language));
  const nameEntries = Object.entries(NAME_LOADERS[language]());
  // Primary names are inserted first, so that they precede another food's synonym of the same spelling.
  for (const [foodId, entry] of nameEntries) {
    if (!entry.isOutputOnly) addPrimaryForms(dictionary, foodId, entry);
  }
  for (const [foodId, entry] of nameEntries) {
    if (!entry.isOutputOnly) addDerivedForms(dictionary, foodId, entry);
    const sense = { foodId, isSynonym: true };
    entry.synonyms?.forEach((synonym) => dictionary.addFood(synonym, sense));
  }
  for (const [marker, names] of Object.entries(dictionary.grammar.markers)) {
    for (const name of names) dictionary.addMarker(name, marker as MarkerId);
  }
  for (const stopWord of STOP_WORD_LOADERS[language]()) dictionary.addStopWord(stopWord);
  if (language === LOAN_LANGUAGE) addInternationalNames(dictionary);
  return dictionary;
});

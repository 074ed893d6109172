import type { FormRules, Grammar, NameEntry } from '../../data/data-schemas';
import { memoiseByKey } from '../../memoise';
import { findByKeys, type GrammaticalFeatures, listFormKeys } from './form-keys';

export const compilePattern = memoiseByKey((pattern: string): RegExp => new RegExp(pattern));

function applyRules(word: string, rules: FormRules[string]): string {
  const rule = rules.find(([pattern]) => compilePattern(pattern).test(word));
  return rule ? word.replace(compilePattern(rule[0]), rule[1]) : word;
}

function inflectText(
  text: string,
  entry: NameEntry,
  rules: FormRules[string],
  inflectsEveryWord: boolean,
): string {
  const suffix = entry.invariantSuffix && text.endsWith(entry.invariantSuffix) ? entry.invariantSuffix : '';
  const words = text.slice(0, text.length - suffix.length).split(' ');
  const inflectedWords = words.map((word, index) =>
    inflectsEveryWord || index === words.length - 1 ? applyRules(word, rules) : word,
  );
  return inflectedWords.join(' ') + suffix;
}

export function inflectNoun(entry: NameEntry, features: GrammaticalFeatures, grammar: Grammar): string {
  const { grammaticalCase, isPlural } = features;
  if (grammaticalCase === 'modifier' && entry.modifier) return entry.modifier;
  const text = isPlural ? (entry.plural ?? entry.name) : entry.name;
  if (!grammaticalCase) return text;

  const formKeys = listFormKeys(grammaticalCase, features);
  const rules = entry.isInvariant ? undefined : findByKeys(grammar.nounForms, formKeys);
  const irregularForm = findByKeys(entry.forms, formKeys);
  return (
    irregularForm ?? (rules ? inflectText(text, entry, rules, grammar.inflectsEveryWord ?? false) : text)
  );
}

/** A case for which the grammar has no adjective forms takes the dictionary case's forms. */
export function inflectAdjective(entry: NameEntry, features: GrammaticalFeatures, grammar: Grammar): string {
  if (entry.isInvariant || !grammar.adjectiveForms) return entry.name;
  const caseKeys = features.grammaticalCase ? listFormKeys(features.grammaticalCase, features) : [];
  for (const formKeys of [caseKeys, listFormKeys(undefined, features)]) {
    const irregularForm = findByKeys(entry.forms, formKeys);
    if (irregularForm) return irregularForm;
    const rules = findByKeys(grammar.adjectiveForms, formKeys);
    if (rules) return inflectText(entry.name, entry, rules, false);
  }
  return entry.name;
}

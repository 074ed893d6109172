import type { FormRules, Grammar, NameEntry } from '../data/data-schemas';
import { getOwnValue } from '../data/get-own-value';
import { memoiseByKey } from '../memoise';

/** The grammatical features that select a form. An undefined `grammaticalCase` is the dictionary case. */
export interface Features {
  grammaticalCase?: string;
  gender?: string;
  isPlural: boolean;
}

export const compilePattern = memoiseByKey((pattern: string): RegExp => new RegExp(pattern));

function joinKeys(first: string | undefined, second: string | undefined): string {
  return first && second ? `${first}.${second}` : first || second || '';
}

/** Form keys are `prefix.gender.plural`; the key with the gender takes precedence over the one without. */
export function listFormKeys(prefix: string | undefined, { gender, isPlural }: Features): string[] {
  const number = isPlural ? 'plural' : undefined;
  return [joinKeys(joinKeys(prefix, gender), number), joinKeys(prefix, number)];
}

export function findByKeys<Value>(
  record: Record<string, Value> | undefined,
  keys: readonly string[],
): Value | undefined {
  if (!record) return undefined;
  for (const key of keys) {
    const value = getOwnValue(record, key);
    if (value !== undefined) return value;
  }
  return undefined;
}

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

export function inflectNoun(entry: NameEntry, features: Features, grammar: Grammar): string {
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
export function inflectAdjective(entry: NameEntry, features: Features, grammar: Grammar): string {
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

import { getOwnValue } from '../../data/get-own-value';

/** The grammatical features that select a form. An undefined `grammaticalCase` is the dictionary case. */
export interface GrammaticalFeatures {
  grammaticalCase?: string;
  gender?: string;
  isPlural: boolean;
}

function joinKeys(first: string | undefined, second: string | undefined): string {
  return first && second ? `${first}.${second}` : first || second || '';
}

/** Form keys are `prefix.gender.plural`; the key with the gender takes precedence over the one without. */
export function listFormKeys(
  prefix: string | undefined,
  { gender, isPlural }: GrammaticalFeatures,
): string[] {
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

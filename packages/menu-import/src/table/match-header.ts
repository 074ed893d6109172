import { FIELD_COLUMN_ROLES, type FieldColumnRole } from '@menu/contract';
import { createLabelSet, normaliseLabel } from '../cells/normalise-label';
import headerNames from './header-names.json';

export interface HeaderMatch {
  role: FieldColumnRole;
  /** Among the headers of one role, the lowest rank is preferred. */
  rank: number;
}

export const MAX_HEADER_LENGTH = 100;
const QUALIFIED_HEADER_RANK = 10_000;
/** Roles whose header can be followed by other words: "Price EUR", "Allergeni presenti". */
const PREFIX_ROLES: FieldColumnRole[] = ['price', 'contains', 'may_contain', 'ingredients'];

const NAMES_BY_LANGUAGE: Record<string, Partial<Record<FieldColumnRole, string>>> = headerNames;

const MATCHES_BY_LABEL = new Map<string, HeaderMatch>();
for (const names of Object.values(NAMES_BY_LANGUAGE)) {
  for (const role of FIELD_COLUMN_ROLES) {
    for (const label of createLabelSet(names[role] ?? '')) {
      if (label !== '' && !MATCHES_BY_LABEL.has(label))
        MATCHES_BY_LABEL.set(label, { role, rank: MATCHES_BY_LABEL.size });
    }
  }
}

/** Matches "Price", "Price [Main Street]", "Piatto / Dish" and "Allergens (may contain)". */
export function matchHeader(header: string): HeaderMatch | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  const exactMatch = MATCHES_BY_LABEL.get(normaliseLabel(header));
  if (exactMatch) return exactMatch;
  const partMatches = header.split(/[([（/:\n]/).map((part) => MATCHES_BY_LABEL.get(normaliseLabel(part)));
  const match = partMatches.find((partMatch) => partMatch?.role === 'may_contain') ?? partMatches[0];
  return match && { role: match.role, rank: QUALIFIED_HEADER_RANK + match.rank };
}

export function isHeaderInLanguage(header: string, language: string): boolean {
  const names = Object.values(NAMES_BY_LANGUAGE[language] ?? {});
  return createLabelSet(names.join(';')).has(normaliseLabel(header));
}

/** Matches the longest known header at the start of `header`, and returns the words after it. */
export function matchHeaderPrefix(header: string): (HeaderMatch & { suffix: string }) | undefined {
  const words = header
    .slice(0, MAX_HEADER_LENGTH)
    .trim()
    .split(/[\s_]+/);
  for (let wordCount = words.length - 1; wordCount > 0; wordCount--) {
    const match = MATCHES_BY_LABEL.get(normaliseLabel(words.slice(0, wordCount).join(' ')));
    if (match && PREFIX_ROLES.includes(match.role)) {
      return { role: match.role, rank: 2 * QUALIFIED_HEADER_RANK, suffix: words.slice(wordCount).join(' ') };
    }
  }
  return undefined;
}

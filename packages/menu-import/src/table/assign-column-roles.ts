import { isRepeatableRole, type ColumnRole } from '@menu/contract';
import { isAllergenCode } from '@menu/food';
import type { AllergenNameResolver } from '../cells/allergen-names';
import { isPriceLike } from '../cells/parse-price';
import { isBlank } from '../files/sheet';
import { isHeaderInLanguage, matchHeader, matchHeaderPrefix, MAX_HEADER_LENGTH } from './match-header';
import { isAllergenNoteColumn, isFoodMarkColumn } from './note-columns';

interface RoleCandidate {
  role: ColumnRole;
  rank: number;
}

const IGNORED: RoleCandidate = { role: 'ignore', rank: 0 };
const OTHER_LANGUAGE_RANK = 5000;
const BOOLEAN_FLAG_PATTERN = /^(y|n|yes|no|true|false)$/i;

export function listColumnValues(rows: string[][], columnIndex: number): string[] {
  return rows.map((row) => row[columnIndex]?.trim() ?? '').filter((cell) => !isBlank(cell));
}

export function assignRolesByHeader(
  headers: string[],
  rows: string[][],
  resolveAllergenName: AllergenNameResolver,
  language = 'en',
): ColumnRole[] {
  const candidates = headers.map((header, columnIndex) =>
    findRoleCandidate(header, () => listColumnValues(rows, columnIndex), resolveAllergenName, language),
  );
  const roles = candidates.map((candidate) => {
    const rivals = candidates.filter(({ role }) => role === candidate.role);
    const preferred = rivals.reduce((best, rival) => (rival.rank < best.rank ? rival : best));
    // A second description column is a translation of the first.
    const isRepeatable = candidate.role !== 'description' && isRepeatableRole(candidate.role);
    return candidate === preferred || isRepeatable ? candidate.role : 'ignore';
  });
  // An allergen matrix often leaves the header above the dish names empty.
  const firstFilledIndex = roles.findIndex(
    (_, columnIndex) => listColumnValues(rows, columnIndex).length > 0,
  );
  const isTextColumn = !listColumnValues(rows, firstFilledIndex).every(isPriceLike);
  if (!roles.includes('name') && roles[firstFilledIndex] === 'ignore' && isTextColumn)
    roles[firstFilledIndex] = 'name';

  const isMatrix = roles.some(isAllergenCode);
  return roles.map((role, columnIndex) => {
    if (role !== 'ignore') return role;
    const header = headers[columnIndex]?.slice(0, MAX_HEADER_LENGTH) ?? '';
    const getValues = (): string[] => listColumnValues(rows, columnIndex);
    const isNote =
      isAllergenNoteColumn(header, getValues, language) ||
      (isMatrix && isFoodMarkColumn(header, getValues, language));
    return isNote ? 'description' : 'ignore';
  });
}

function findRoleCandidate(
  header: string,
  getValues: () => string[],
  resolveAllergenName: AllergenNameResolver,
  language: string,
): RoleCandidate {
  if (isBlank(header) || header.length > MAX_HEADER_LENGTH) return IGNORED;
  const match = matchHeader(header);
  // In a bilingual sheet, the column in the menu's language is the original.
  if (match)
    return isHeaderInLanguage(header, language)
      ? match
      : { ...match, rank: match.rank + OTHER_LANGUAGE_RANK };

  const allergenCode = resolveAllergenName(header, { isHeader: true })?.contains[0];
  if (allergenCode) return { role: allergenCode, rank: 0 };
  const prefixMatch = matchHeaderPrefix(header);
  if (!prefixMatch || /^free\b/i.test(prefixMatch.suffix)) return IGNORED;
  if (matchHeader(prefixMatch.suffix)?.role === 'may_contain') return { role: 'may_contain', rank: 0 };
  // "Contains Alcohol" is a yes-or-no column, not a list of allergens.
  return getValues().every((value) => BOOLEAN_FLAG_PATTERN.test(value)) ? IGNORED : prefixMatch;
}

/** For cells without a header: the first two text columns are name and description, the next numeric one price. */
export function assignRolesByContent(rows: string[][], columnCount: number): ColumnRole[] {
  const roles = Array.from({ length: columnCount }, (): ColumnRole => 'ignore');
  const textRoles: ColumnRole[] = ['name', 'description'];
  let priceIndex: number | undefined;
  for (const columnIndex of roles.keys()) {
    const values = listColumnValues(rows, columnIndex);
    if (values.length === 0) continue;
    if (values.filter(isPriceLike).length * 2 <= values.length)
      roles[columnIndex] = textRoles.shift() ?? 'ignore';
    else if (roles.includes('name')) priceIndex ??= columnIndex;
  }
  if (priceIndex !== undefined) roles[priceIndex] = 'price';
  return roles;
}

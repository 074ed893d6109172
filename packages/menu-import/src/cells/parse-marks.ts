import { RowError } from '../import-error';
import { matchHeader } from '../table/match-header';
import { createLabelSet, normaliseLabel } from './normalise-label';

export type AllergenMark = 'contains' | 'may_contain' | 'undeclared';

const AFFIRMATIVE_LABELS = createLabelSet(
  'y; yes; true; 1; x; oui; vrai; ja; j; wahr; sí; sim; vero; verdadero; tak; ano; da; да; так; kyllä; ναι; evet; igen; はい; あり; 有; 是; 예; ใช่; có; ya; نعم; כן; हाँ',
);
const NEGATIVE_LABELS = createLabelSet(
  'n; no; false; 0; none; nil; n/a; na; null; non; faux; aucun; néant; nein; falsch; keine; falso; ninguno; nessuno; não; nenhum; nee; geen; nie; brak; ne; nej; nei; ingen; ei; όχι; hayır; yok; нет; ні; nu; nem; いいえ; なし; 無; 无; 否; 없음; ไม่มี; không; tidak; لا; לא; नहीं',
);
const TICK_PATTERN = /^[✓✔☑✅√●•⚫■○◯〇◎*+]\uFE0F?$/u;
const CROSS_PATTERN = /^[x×✕✖✗✘❌]\uFE0F?$/iu;
const MAY_CONTAIN_PATTERN = /^(m|mc|t|tr|\?|△|▲|~|\(.\))$/iu;
const PLACEHOLDER_PATTERN = /^[-–—−ー－./]*$/;

export function isNegativeCell(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell) || NEGATIVE_LABELS.has(normaliseLabel(cell));
}

export function isAffirmativeCell(cell: string): boolean {
  if (cell === '') return false;
  return TICK_PATTERN.test(cell) || CROSS_PATTERN.test(cell) || AFFIRMATIVE_LABELS.has(normaliseLabel(cell));
}

/** Whether a matrix cell is a symbol or keyword, as opposed to text such as "wheat, rye". */
export function isMarkCell(cell: string): boolean {
  const role = matchHeader(cell)?.role;
  const isKeyword = role === 'contains' || role === 'may_contain';
  return isKeyword || MAY_CONTAIN_PATTERN.test(cell) || isNegativeCell(cell) || isAffirmativeCell(cell);
}

/** Returns "(wheat, rye)" for "Yes (wheat, rye)". */
export function removeAffirmativePrefix(cell: string): string {
  return cell.replace(/^([^\s(:,-]+)[\s:,-]*/, (prefix, word: string) =>
    isAffirmativeCell(word) ? '' : prefix,
  );
}

export function parseBooleanCell(cell: string): boolean {
  if (isNegativeCell(cell)) return false;
  if (isAffirmativeCell(cell)) return true;
  throw new RowError('unknown_mark', cell);
}

/**
 * Creates the parser for the cells of one allergen matrix. A cross alone means "contains". Beside ticks it
 * means "absent" in Japanese charts, and elsewhere either mark could be the one that means "contains".
 */
export function createMarkParser(
  matrixCells: string[],
  language: string | undefined,
): (cell: string) => AllergenMark {
  const hasTicks = matrixCells.some((cell) => TICK_PATTERN.test(cell));
  return (cell) => {
    if (cell === '') return 'undeclared';
    if (MAY_CONTAIN_PATTERN.test(cell)) return 'may_contain';
    if (hasTicks && CROSS_PATTERN.test(cell)) {
      if (language === 'ja') return 'undeclared';
      throw new RowError('ambiguous_allergen', cell);
    }
    const role = matchHeader(cell)?.role;
    if (role === 'contains' || role === 'may_contain') return role;
    return parseBooleanCell(cell) ? 'contains' : 'undeclared';
  };
}

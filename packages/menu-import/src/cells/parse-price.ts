import { DRAFT_LIMITS } from '@menu/contract';
import { RowError } from '../import-error';
import { createLabelSet, normaliseLabel } from './normalise-label';

const MAX_CELL_LENGTH = 40;
const CURRENCY_CODES = Intl.supportedValuesOf('currency');
const CURRENCY_CODES_BY_SIGN: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  円: 'JPY',
  '₩': 'KRW',
  '฿': 'THB',
  '₹': 'INR',
  '₪': 'ILS',
  '₺': 'TRY',
  '₫': 'VND',
};
const CURRENCY_WORDS = 'euros?|s?fr|kr|zł|kč|ft|lei|tl|rp|rs|rm|kshs?|руб|грн|円|元|원|บาท|đ';
const CURRENCY_PATTERN = new RegExp(
  `(?:${CURRENCY_WORDS}|${CURRENCY_CODES.join('|')})(?!\\p{L})\\.?|[a-z]{0,2}\\p{Sc}`,
  'giu',
);
/** Suffixes that do not change what one portion costs. */
const PRICE_QUALIFIER_PATTERN = /\(?(each|ea\.?|cad\.?|c\/u|税込み?)\)?$/i;
const NO_PRICE_LABELS = createLabelSet(
  '; n/a; na; null; variable; varies; market price; mp; poa; tbd; s.q.; sq; s/m; según mercado; selon arrivage; prix du jour; tagespreis; 時価; 时价',
);

/** 12 | 12.5 | 1.234,50 | 1,23,456: digit groups, then a fraction that cannot be a group. */
const AMOUNT_PATTERN =
  /^(?<whole>\d*|\d{1,3}(?<groupSeparator>[.,])(?:\d{2,3}\k<groupSeparator>)*\d{3})(?:(?<decimalSeparator>[.,])(?<fraction>\d{1,2}|\d{4,}))?$/;
const AMBIGUOUS_AMOUNT_PATTERN = /^\d{1,3}(?<separator>[.,])\d{3}$/;

function extractAmount(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(PRICE_QUALIFIER_PATTERN, '')
    .replace(/^(\d+)k$/i, (_, thousands: string) => `${thousands}000`)
    .replace(/(?<=\d)€(?=\d)/, ',')
    .replace(CURRENCY_PATTERN, ' ')
    .replace(/[\s'’](?=\d{3}(\D|$))/g, '')
    .trim()
    .replace(/[.,][-–]+$/, '');
}

export function isPriceLike(cell: string): boolean {
  return cell.length <= MAX_CELL_LENGTH && /\d/.test(cell) && AMOUNT_PATTERN.test(extractAmount(cell));
}

/** Finds an ISO 4217 code, or a sign that only one currency uses. */
export function findCurrency(text: string): string | undefined {
  const code = text.match(/\b[A-Z]{3}\b/g)?.find((candidate) => CURRENCY_CODES.includes(candidate));
  return code ?? Object.entries(CURRENCY_CODES_BY_SIGN).find(([sign]) => text.includes(sign))?.[1];
}

/**
 * Creates the parser for one column of prices. "1.200" is 1200 or 1.2: the currency or the other cells
 * decide which, and when they cannot it is an error. The parser returns undefined for "no fixed price".
 */
export function createPriceParser(
  columnCells: string[],
  currency: string | undefined,
): (cell: string) => number | undefined {
  const amounts = columnCells.filter(isPriceLike).map(extractAmount);
  const decimalSeparators = new Set(
    amounts.flatMap((amount) => AMOUNT_PATTERN.exec(amount)?.groups?.decimalSeparator ?? []),
  );
  const hasLargeIntegers = amounts.some((amount) => /^\d{3,}$/.test(amount));
  const fractionDigitCount = currency === undefined ? undefined : getFractionDigitCount(currency);

  function isDecimalSeparator(separator: string, cell: string): boolean {
    if (fractionDigitCount === 0) return false;
    if (decimalSeparators.size === 1) return decimalSeparators.has(separator);
    if (fractionDigitCount === 3) return true;
    if (hasLargeIntegers) return false;
    throw new RowError('ambiguous_price', cell);
  }

  return (cell) => {
    if (cell.length > MAX_CELL_LENGTH) throw new RowError('invalid_price', cell);
    if (NO_PRICE_LABELS.has(normaliseLabel(cell))) return undefined;
    const amount = extractAmount(cell);
    const separator = AMBIGUOUS_AMOUNT_PATTERN.exec(amount)?.groups?.separator;
    const price =
      separator && isDecimalSeparator(separator, cell)
        ? Number(amount.replace(',', '.'))
        : parseAmount(amount);
    if (price === undefined || price > DRAFT_LIMITS.price) throw new RowError('invalid_price', cell);
    return price;
  };
}

function getFractionDigitCount(currency: string): number | undefined {
  return new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits;
}

function parseAmount(amount: string): number | undefined {
  if (/^\d\.\d+E[+-]\d+$/.test(amount)) return Number(amount);
  const groups = amount === '' ? undefined : AMOUNT_PATTERN.exec(amount)?.groups;
  if (!groups) return undefined;
  const { whole = '', fraction = '0', groupSeparator, decimalSeparator } = groups;
  if (groupSeparator !== undefined && groupSeparator === decimalSeparator) return undefined;
  return Number(`${whole.replace(/[.,]/g, '')}.${fraction}`);
}

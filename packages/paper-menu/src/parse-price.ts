export interface Price {
  /** Null when the digits were misread. */
  amount: number | null;
  /** An ISO 4217 code, where the text determines one. */
  currency: string | undefined;
}

export interface PricedText {
  text: string;
  price: Price | undefined;
}

/** By lower-case symbol, the currency, or the currencies by the menu's language. */
// prettier-ignore
const CURRENCIES: Record<string, string | Record<string, string>> = {
  '€': 'EUR', eur: 'EUR', euro: 'EUR', euros: 'EUR', '£': 'GBP', chf: 'CHF', usd: 'USD', r$: 'BRL', nt$: 'TWD',
  kč: 'CZK', kc: 'CZK', zł: 'PLN', ft: 'HUF', lei: 'RON', '₺': 'TRY', tl: 'TRY', '₽': 'RUB', руб: 'RUB',
  '₴': 'UAH', грн: 'UAH', 円: 'JPY', '₩': 'KRW', 원: 'KRW', '฿': 'THB', บาท: 'THB', '₫': 'VND', đ: 'VND',
  rp: 'IDR', '₪': 'ILS', '₹': 'INR', $: {},
  kr: { sv: 'SEK', da: 'DKK', nb: 'NOK' }, 元: { zh: 'CNY' }, '¥': { ja: 'JPY', zh: 'CNY' }, '￥': { ja: 'JPY', zh: 'CNY' },
};

const SYMBOL = `(?:${Object.keys(CURRENCIES).join('|').replace(/\$/g, '\\$')})`;
const AMOUNT = '(?:\\d{1,3}(?:[.,\\u00a0\\u202f]\\d{3})+|\\d{1,7})(?:[.,]\\d{1,2})?';
/** Up to three letters after an amount with cents: an unlisted or misread currency, unless they are a unit. */
const UNKNOWN_SYMBOL =
  '(?<=[.,]\\d\\d ?)(?!(?:[cdm]?l|lt|k?g|oz|cm|м?л|кг)\\.?$)[a-z\\u00e0-\\u017f\\u0430-\\u045f]{1,3}';
/** Groups: a symbol before the amount, the amount, and a symbol or ",-" after it. */
const TRAILING_PRICE_PATTERN = new RegExp(
  `(?:(?<![a-z])(${SYMBOL})\\.? ?|(?<![\\da-z]|\\d[.,] ?|\\d-))(${AMOUNT})(?: ?(${SYMBOL}|${UNKNOWN_SYMBOL})\\.?|([.,:][-–]))?(?: ?[(（]税[込抜別][)）])?$`,
  'i',
);
const MISREAD_PRICE_PATTERN = /[¤¥€£₩] ?(?:[^\p{L}(（]|\p{Lu}(?!\p{L})){0,10}$/u;
/** No price is longer, so only this much of a line is matched. */
const MAX_PRICE_LENGTH = 40;
const MAX_PRICES_PER_LINE = 4;
const LEADER_CHARACTER_PATTERN = /[\s.·・…‥⋯_|/\-–—:。]/;

function parseAmount(text: string): number {
  const [, integerPart = '', fraction = '0'] = /^(.*?)(?:[.,](\d{1,2}))?$/.exec(text) ?? [];
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}

function findCurrency(symbol: string | undefined, language: string): string | undefined {
  const currency = CURRENCIES[symbol?.toLowerCase() ?? ''];
  return typeof currency === 'object' ? currency[language] : currency;
}

/** "1,7" lists allergens. "3,5" and "7,10" are also ascending, but are far more often prices. */
function isAllergenPair(amountText: string): boolean {
  const [, first, second] = /^([1-9]\d?),([2346-9]|1[1-4])$/.exec(amountText) ?? [];
  return Number(first) < Number(second);
}

function trimLeader(text: string): string {
  let length = text.length;
  while (length > 0 && LEADER_CHARACTER_PATTERN.test(text.charAt(length - 1))) length--;
  return text.slice(0, length);
}

function parseTrailingPrice(
  line: string,
  language: string,
  acceptsBareNumber: boolean,
): PricedText | undefined {
  const tail = line
    .slice(-MAX_PRICE_LENGTH)
    .replace(/[０-９，．]/g, (character) => character.normalize('NFKC'));
  const match = TRAILING_PRICE_PATTERN.exec(tail);
  if (!match) return undefined;
  const [priceText, symbolBefore, amountText = '', symbolAfter, dash] = match;
  const symbol = symbolBefore ?? symbolAfter;
  const isMarked = symbol !== undefined || dash !== undefined || /[.,][02-9]\d$/.test(amountText);
  if (!isMarked && (!acceptsBareNumber || isAllergenPair(amountText))) return undefined;
  return {
    text: trimLeader(line.slice(0, -priceText.length)),
    price: { amount: parseAmount(amountText), currency: findCurrency(symbol, language) },
  };
}

/** Removes the prices and the dot leader from the end of a line. Of several prices, the first is returned. */
export function extractPrice(line: string, language: string): PricedText {
  let result: PricedText = { text: line, price: undefined };
  for (let priceCount = 0; priceCount < MAX_PRICES_PER_LINE; priceCount++) {
    // A bare number before a price is an allergen number or part of the name.
    const next = parseTrailingPrice(result.text, language, priceCount === 0);
    if (!next) break;
    result = next;
  }
  if (result.price || !MISREAD_PRICE_PATTERN.test(line)) return result;
  return {
    text: trimLeader(line.replace(MISREAD_PRICE_PATTERN, '')),
    price: { amount: null, currency: undefined },
  };
}

// prettier-ignore
const COMMON_CURRENCIES = [
  'USD', 'GBP', 'CHF', 'CAD', 'AUD', 'NZD', 'JPY', 'CNY', 'TWD', 'HKD', 'SGD', 'KRW', 'THB', 'VND', 'IDR', 'INR',
  'ILS', 'AED', 'SAR', 'EGP', 'MAD', 'TRY', 'RUB', 'UAH', 'PLN', 'CZK', 'HUF', 'RON', 'SEK', 'DKK', 'NOK', 'BRL',
  'MXN', 'ARS', 'CLP', 'COP', 'PEN', 'ZAR',
];

/** The ISO 4217 code of a national currency starts with the country's ISO 3166 code. */
export function suggestCurrency([languageTag = '']: string[]): string {
  const region = languageTag.split('-').find((subtag) => /^[A-Z]{2}$/.test(subtag));
  return COMMON_CURRENCIES.find((currency) => currency.slice(0, 2) === region) ?? 'EUR';
}

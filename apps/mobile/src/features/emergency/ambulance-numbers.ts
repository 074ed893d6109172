import type { LanguageCode } from '@menu/food';

/** By ISO 3166-1 code: a number that reaches an ambulance, then the card languages read there. */
// prettier-ignore
const COUNTRIES = {
  AE: ['998', 'ar', 'en'], AR: ['107', 'es'], AT: ['144', 'de'], AU: ['000', 'en'],
  BE: ['112', 'nl', 'fr', 'de'], BG: ['112', 'en'], BR: ['192', 'pt'], CA: ['911', 'en', 'fr'],
  CH: ['144', 'de', 'fr', 'it'], CL: ['131', 'es'], CN: ['120', 'zh'], CO: ['123', 'es'],
  CR: ['911', 'es'], CY: ['112', 'el', 'tr', 'en'], CZ: ['155', 'cs'], DE: ['112', 'de'],
  DK: ['112', 'da'], DO: ['911', 'es'], EC: ['911', 'es'], EE: ['112', 'en'], EG: ['123', 'ar'],
  ES: ['112', 'es'], FI: ['112', 'fi', 'sv'], FR: ['112', 'fr'], GB: ['999', 'en'], GR: ['112', 'el'],
  HK: ['999', 'zh-Hant', 'en'], HR: ['112', 'hr'], HU: ['112', 'hu'], ID: ['119', 'id'],
  IE: ['112', 'en'], IL: ['101', 'he', 'ar'], IN: ['112', 'hi', 'en'], IS: ['112', 'en'],
  IT: ['112', 'it'], JO: ['911', 'ar'], JP: ['119', 'ja'], KR: ['119', 'ko'], LT: ['112', 'en'],
  LU: ['112', 'fr', 'de'], LV: ['112', 'en'], MT: ['112', 'en'], MX: ['911', 'es'], MY: ['999', 'en'],
  NL: ['112', 'nl'], NO: ['113', 'nb'], NZ: ['111', 'en'], PE: ['106', 'es'], PH: ['911', 'en'],
  PL: ['112', 'pl'], PT: ['112', 'pt'], QA: ['999', 'ar', 'en'], RO: ['112', 'ro'], RU: ['103', 'ru'],
  SA: ['997', 'ar'], SE: ['112', 'sv'], SG: ['995', 'en', 'zh'], SI: ['112', 'en'], SK: ['112', 'en'],
  TH: ['1669', 'th'], TR: ['112', 'tr'], TW: ['119', 'zh-Hant'], UA: ['103', 'uk'], US: ['911', 'en'],
  UY: ['911', 'es'], VN: ['115', 'vi'], ZA: ['10177', 'en'],
} as const satisfies Record<string, readonly [string, LanguageCode, ...LanguageCode[]]>;

export type CountryCode = keyof typeof COUNTRIES;

export const COUNTRY_CODES = Object.keys(COUNTRIES) as CountryCode[];

export function getAmbulanceNumber(countryCode: CountryCode): string {
  return COUNTRIES[countryCode][0];
}

export function getMainLanguage(countryCode: CountryCode): LanguageCode {
  return COUNTRIES[countryCode][1];
}

export function listCountriesByLanguage(language: string): CountryCode[] {
  return COUNTRY_CODES.filter((countryCode) => COUNTRIES[countryCode].some((value) => value === language));
}

/** Never guesses among several countries, and ignores a stored country of an earlier trip. */
export function findDefaultCountry(
  language: string,
  storedCountry: string | undefined,
): CountryCode | undefined {
  const countryCodes = listCountriesByLanguage(language);
  return countryCodes.length === 1
    ? countryCodes[0]
    : countryCodes.find((countryCode) => countryCode === storedCountry);
}

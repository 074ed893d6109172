// Writes each locale's names.json from the CLDR data of Node.js, because Hermes has no Intl.DisplayNames.
import { LANGUAGE_CODES } from '@menu/food';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { COUNTRY_CODES } from '../src/features/emergency/ambulance-numbers';

const CLDR_TAGS: Record<string, string> = { zh: 'zh-Hans', nb: 'no' };

function mapDisplayNames(
  codes: readonly string[],
  locale: string,
  type: 'language' | 'region',
): Record<string, string | undefined> {
  const displayNames = new Intl.DisplayNames(locale, { type });
  return Object.fromEntries(codes.map((code) => [code, displayNames.of(CLDR_TAGS[code] ?? code)]));
}

for (const locale of LANGUAGE_CODES) {
  const localeDirectory = path.join(__dirname, '../src/i18n/locales', locale);
  const names = {
    languages: mapDisplayNames(LANGUAGE_CODES, locale, 'language'),
    countries: mapDisplayNames(COUNTRY_CODES, locale, 'region'),
  };
  mkdirSync(localeDirectory, { recursive: true });
  writeFileSync(path.join(localeDirectory, 'names.json'), `${JSON.stringify(names, null, 2)}\n`);
}

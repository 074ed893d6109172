import path from 'node:path';
import { LANGUAGE_CODES } from '@menu/food';
import { createInstance } from 'i18next';
import FileSystemBackend from 'i18next-fs-backend';

// Resolved through the package, so that the path is the same from the source and from the bundle.
export const LOCALES_DIRECTORY = path.join(require.resolve('@menu/server/package.json'), '../locales');

/** Returns plain text: pages escape it through the `html` tag. */
export type Translate<Texts> = (
  language: string,
  key: keyof Texts & string,
  values?: Record<string, string | number>,
) => string;

/** Loads `locales/<language>/<namespace>.json`. `Texts` is the type of the English file. */
export function loadTranslations<Texts>(namespace: string): Translate<Texts> {
  const i18n = createInstance().use(FileSystemBackend);
  void i18n.init({
    initAsync: false,
    ns: namespace,
    defaultNS: namespace,
    fallbackLng: 'en',
    load: 'currentOnly',
    preload: LANGUAGE_CODES,
    interpolation: { escapeValue: false },
    backend: { loadPath: path.join(LOCALES_DIRECTORY, '{{lng}}/{{ns}}.json') },
  });
  return (language, key, values) => i18n.t(key, { lng: language, replace: values, defaultValue: key });
}

import 'intl-pluralrules'; // Hermes has no Intl.PluralRules.
import type { LanguageCode } from '@menu/food';
import { createInstance, type i18n } from 'i18next';
import { CATALOG_LOADERS } from './catalog-loaders';

/** Evaluates the catalogs of `language` and of English, which covers untranslated namespaces. */
export function createI18n(language: LanguageCode): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    load: 'currentOnly',
    defaultNS: 'common',
    resources: { en: CATALOG_LOADERS.en(), [language]: CATALOG_LOADERS[language]() },
    initAsync: false,
    interpolation: { escapeValue: false }, // React Native renders text, not markup.
  });
  return instance;
}

import 'intl-pluralrules'; // Hermes has no Intl.PluralRules.
import { isRightToLeft, type LanguageCode } from '@menu/food';
import { createInstance, type i18n, type PostProcessorModule } from 'i18next';
import { CATALOG_LOADERS } from './catalog-loaders';

/** Isolates English fallback text as left-to-right, which keeps its punctuation at the correct end. */
const FALLBACK_ISOLATOR: PostProcessorModule = {
  type: 'postProcessor',
  name: 'fallbackIsolator',
  process: (text, _key, options) =>
    (options.i18nResolved as { usedLng?: string }).usedLng === 'en' ? `\u2066${text}\u2069` : text,
};

/** Evaluates the catalogs of `language` and of English, which covers untranslated namespaces. */
export function createI18n(language: LanguageCode): i18n {
  const instance = createInstance().use(FALLBACK_ISOLATOR);
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    load: 'currentOnly',
    defaultNS: 'common',
    resources: { en: CATALOG_LOADERS.en(), [language]: CATALOG_LOADERS[language]() },
    initAsync: false,
    postProcess: isRightToLeft(language) && FALLBACK_ISOLATOR.name,
    postProcessPassResolved: true,
    interpolation: { escapeValue: false }, // React Native renders text, not markup.
  });
  return instance;
}

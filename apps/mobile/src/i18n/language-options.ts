import { LANGUAGE_CODES, LANGUAGE_ENDONYMS, resolveLanguage, type LanguageCode } from '@menu/food';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './language-provider';
import type { Option } from '../ui';

/** Returns a function that names a language in the display language. An unsupported tag is returned as is. */
export function useLanguageName(): (languageTag: string) => string {
  const { t } = useTranslation('names');
  return useCallback(
    (languageTag) => {
      const language = resolveLanguage(languageTag);
      return language ? t(`languages.${language}`) : languageTag;
    },
    [t],
  );
}

/** The supported languages, sorted by their names in the display language, for choosing a foreign one. */
export function useLanguageOptions(): Option<LanguageCode>[] {
  const displayLanguage = useLanguage();
  const getLanguageName = useLanguageName();
  return useMemo(() => {
    const collator = new Intl.Collator(displayLanguage);
    return LANGUAGE_CODES.map((value) => ({
      value,
      label: getLanguageName(value),
      description: value === displayLanguage ? undefined : LANGUAGE_ENDONYMS[value],
    })).sort((left, right) => collator.compare(left.label, right.label));
  }, [displayLanguage, getLanguageName]);
}

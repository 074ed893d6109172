import type { LanguageCode } from '@menu/food';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createRequiredContext } from '../services/create-required-context';
import { createI18n } from './create-i18n';

const [LanguageCodeProvider, useLanguage] = createRequiredContext<LanguageCode>('language');

export { useLanguage };

export function LanguageProvider({
  language,
  children,
}: PropsWithChildren<{ language: LanguageCode }>): ReactElement {
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <LanguageCodeProvider value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageCodeProvider>
  );
}

import { LANGUAGE_CODES, LANGUAGE_ENDONYMS } from '@menu/food';
import { useMutation } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';
import { Banner, SelectRow } from '../../ui';
import { useUpdateSettings } from './use-settings';

/** Endonyms, because the user may not read the current language. */
const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGE_ENDONYMS[value] }));

export function DisplayLanguageRow(): ReactElement {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const saving = useMutation({ mutationFn: useUpdateSettings() });
  return (
    <>
      <SelectRow
        label={t('language')}
        icon={Languages}
        options={LANGUAGE_OPTIONS}
        value={currentLanguage}
        onChange={(language) => saving.mutate({ language })}
      />
      {saving.isError && <Banner tone="red" message={t('errors.saveFailed')} />}
    </>
  );
}

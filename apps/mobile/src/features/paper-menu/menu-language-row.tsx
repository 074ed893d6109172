import type { LanguageCode } from '@menu/food';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageOptions } from '../../i18n/language-options';
import { SelectRow } from '../../ui';

interface MenuLanguageRowProps {
  value: LanguageCode | undefined;
  onChange: (language: LanguageCode) => void;
}

export function MenuLanguageRow(props: MenuLanguageRowProps): ReactElement {
  const { t } = useTranslation('paper');
  return <SelectRow label={t('menuLanguage')} icon={Languages} options={useLanguageOptions()} {...props} />;
}

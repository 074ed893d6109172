import type { LanguageCode } from '@menu/food';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageName, useLanguageOptions } from '../../i18n/language-options';
import { Chip, OptionSheet } from '../../ui';

interface StaffLanguageChipProps {
  language: LanguageCode;
  onChange: (language: LanguageCode) => void;
}

export function StaffLanguageChip({ language, onChange }: StaffLanguageChipProps): ReactElement {
  const { t } = useTranslation();
  const options = useLanguageOptions();
  const getLanguageName = useLanguageName();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={ChevronDown}
        label={getLanguageName(language)}
        accessibilityLabel={`${t('language')}: ${getLanguageName(language)}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('language')}
        options={options}
        value={language}
        onChange={onChange}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

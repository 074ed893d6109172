import type { LanguageCode } from '@menu/food';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageOptions } from '../../i18n/language-options';
import { Button, OptionSheet } from '../../ui';

/** The main action while no menu language is known, because the language selects the OCR model. */
export function MenuLanguageButton({
  onSelect,
}: {
  onSelect: (language: LanguageCode) => void;
}): ReactElement {
  const { t } = useTranslation('paper');
  const options = useLanguageOptions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={Languages} label={t('menuLanguage')} onPress={() => setIsOpen(true)} />
      <OptionSheet
        title={t('menuLanguage')}
        options={options}
        value={undefined}
        onChange={onSelect}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

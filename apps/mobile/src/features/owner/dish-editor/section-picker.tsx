import { listDraftSections } from '@menu/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, OptionSheet } from '../../../ui';
import { useDraft } from '../draft/draft-provider';

export function SectionPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (section: string) => void;
}): ReactNode {
  const { t } = useTranslation('owner');
  const { dishes } = useDraft().menu;
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(
    () =>
      listDraftSections(dishes)
        .filter(({ name }) => name !== '')
        .map(({ name }) => ({ value: name, label: name })),
    [dishes],
  );
  if (options.length === 0) return null;
  return (
    <>
      <IconButton icon={ChevronDown} label={t('dish.chooseSection')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          isVisible
          title={t('dish.chooseSection')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

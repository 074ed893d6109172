import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListRow, Sheet } from '../../ui';
import type { MenuRowData } from './menu-rows';

interface SectionPickerProps {
  rows: readonly MenuRowData[];
  onSelect: (rowIndex: number) => void;
}

export function SectionPicker({ rows, onSelect }: SectionPickerProps): ReactElement | null {
  const { t } = useTranslation('menu');
  const [isOpen, setIsOpen] = useState(false);
  const headings = rows.filter((row) => row.type === 'heading');
  if (headings.length < 2) return null;

  function handleSelect(heading: MenuRowData): void {
    setIsOpen(false);
    onSelect(rows.indexOf(heading));
  }

  return (
    <>
      <Button
        variant="secondary"

        label={t('sections')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('sections')} isVisible onClose={() => setIsOpen(false)}>
          <View>
            {headings.map((heading) => (
              <ListRow key={heading.key} title={heading.title} onPress={() => handleSelect(heading)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

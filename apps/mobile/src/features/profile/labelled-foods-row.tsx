import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Section, Sheet } from '../../ui';
import { createFoodItem } from './diet-items';
import { ItemChips } from './item-chips';
import { LABELLED_FOOD_IDS_BY_COUNTRY, LABELLING_COUNTRY_CODES } from './labelled-foods';
import type { ItemListProps } from './severity-chips';

export function LabelledFoodsRow(itemList: ItemListProps): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'names']);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow title={t('editor.labelledFoods')} icon={Globe} onPress={() => setIsOpen(true)} />
      <Sheet
        title={t('editor.labelledFoods')}
        isVisible={isOpen}
        onClose={closeSheet}
        footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
      >
        {LABELLING_COUNTRY_CODES.map((countryCode) => (
          <Section key={countryCode} title={t(`names:countries.${countryCode}`)}>
            <ItemChips
              {...itemList}
              choices={LABELLED_FOOD_IDS_BY_COUNTRY[countryCode].map(createFoodItem)}
            />
          </Section>
        ))}
      </Sheet>
    </>
  );
}

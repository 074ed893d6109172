import { ALLERGEN_CODES } from '@menu/food';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AllergenIcon, ChoiceRow, Divider, Section } from '../../ui';
import { createFoodItem, findItem, toggleItem } from './diet-items';
import { SeverityChips, type ItemListProps } from './severity-chips';
import { useProfileWording } from './use-profile-wording';

export function AllergenSection({ items, onChange }: ItemListProps): ReactElement {
  const { t } = useTranslation('profile');
  const { getItemName } = useProfileWording();
  return (
    <Section title={t('editor.allergens')}>
      {ALLERGEN_CODES.map((code) => {
        const allergenItem = createFoodItem(code);
        const selectedItem = findItem(items, allergenItem);
        return (
          <View key={code}>
            <ChoiceRow
              title={getItemName(allergenItem)}
              leading={<AllergenIcon code={code} size={28} />}
              isChecked={selectedItem !== undefined}
              hasDivider={false}
              onPress={() => onChange(toggleItem(items, allergenItem))}
            />
            {selectedItem && <SeverityChips item={selectedItem} items={items} onChange={onChange} />}
            <Divider />
          </View>
        );
      })}
    </Section>
  );
}

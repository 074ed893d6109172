import { getItemKey, MAX_ITEM_LABEL_LENGTH } from '@menu/contract';
import { isAllergenCode, isDietCode, searchFoods, type DietItem } from '@menu/food';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/language-provider';
import { Chip, ChipGroup, Divider, IconButton, Row, Section, Text, TextField } from '../../ui';
import { addItems, createFoodItem, toggleItem } from './diet-items';
import { addHomonyms, parseTypedItems } from './parse-typed-items';
import { LabelledFoodsRow } from './labelled-foods-row';
import { SeverityChips, type ItemListProps } from './severity-chips';
import { useProfileWording } from './use-profile-wording';

const MAX_SUGGESTIONS = 5;

/** Includes the items of a newer app version, so that every item appears somewhere in the editor. */
function isOtherFood({ allergenCode, dietCode }: DietItem): boolean {
  return !isAllergenCode(allergenCode ?? '') && !isDietCode(dietCode ?? '');
}

function OtherFoodRow({ item, items, onChange }: ItemListProps & { item: DietItem }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const name = useProfileWording().getItemName(item);
  return (
    <View>
      <Row>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <IconButton
          label={`${t('common:actions.remove')}: ${name}`}
          icon={X}
          color="muted"
          onPress={() => onChange(toggleItem(items, item))}
        />
      </Row>
      {item.kind === 'custom' && (
        <Text variant="caption" color="muted">
          {t('editor.unknownWord')}
        </Text>
      )}
      <SeverityChips item={item} items={items} onChange={onChange} />
      <Divider />
    </View>
  );
}

interface OtherFoodsSectionProps extends ItemListProps {
  typedText: string;
  onChangeTypedText: (text: string) => void;
}

export function OtherFoodsSection({
  typedText,
  onChangeTypedText,
  ...itemList
}: OtherFoodsSectionProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const language = useLanguage();
  const { getItemName } = useProfileWording();
  const suggestions = searchFoods(typedText, language, MAX_SUGGESTIONS);

  function handleAdd(newItems: DietItem[]): void {
    itemList.onChange(addItems(itemList.items, newItems));
    onChangeTypedText('');
  }

  const addTypedItems = (): void => handleAdd(parseTypedItems(typedText, language));

  return (
    <Section title={t('editor.otherFoods')} gap="xs">
      <TextField
        label={t('editor.addFood')}
        placeholder={t('editor.addFoodExample')}
        value={typedText}
        onChangeText={onChangeTypedText}
        onSubmitEditing={addTypedItems}
        submitBehavior="submit"
        returnKeyType="done"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_ITEM_LABEL_LENGTH}
        trailing={
          typedText.trim() !== '' && (
            <IconButton label={t('common:actions.add')} icon={Plus} onPress={addTypedItems} />
          )
        }
      />
      <ChipGroup>
        {suggestions.map(({ foodId, name }) => (
          <Chip
            key={foodId}
            label={getItemName(createFoodItem(foodId))}
            icon={Plus}
            onPress={() => handleAdd(addHomonyms([foodId], name, language).map(createFoodItem))}
          />
        ))}
      </ChipGroup>
      {itemList.items
        .filter(isOtherFood)
        .reverse()
        .map((item) => (
          <OtherFoodRow key={getItemKey(item)} item={item} {...itemList} />
        ))}
      <LabelledFoodsRow {...itemList} />
    </Section>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });

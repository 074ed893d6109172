import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, SPACING, Text } from '../../ui';
import { ItemIcon } from './item-icon';
import { useDiningParty } from './use-dining-party';
import { useProfileWording } from './use-profile-wording';

const MAX_VISIBLE_ITEMS = 8;

/** The distinct items of the people who are eating. */
export function PartySummary(): ReactElement | null {
  const { t } = useTranslation('profile');
  const { getItemName } = useProfileWording();
  const partyItems = useDiningParty()?.items ?? [];
  const items = [...new Map(partyItems.map((item) => [item.itemKey, item])).values()];
  if (items.length === 0) return null;

  return (
    <Column accessible gap="sm">
      <Text variant="captionStrong" color="muted">
        {t('checkedFor')}
      </Text>
      <Row isWrapping style={styles.items}>
        {items.slice(0, MAX_VISIBLE_ITEMS).map((item) => (
          <Row key={item.itemKey} gap="xs" style={styles.item}>
            <ItemIcon allergenCode={item.allergenCode} isDiet={item.kind === 'diet'} />
            <Text variant="heading">{getItemName(item)}</Text>
          </Row>
        ))}
        {items.length > MAX_VISIBLE_ITEMS && (
          <Text variant="heading">+{items.length - MAX_VISIBLE_ITEMS}</Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ items: { columnGap: SPACING.lg }, item: { maxWidth: '100%' } });

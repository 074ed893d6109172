import { SEVERITIES, type DietItem } from '@menu/food';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RadioChips, SPACING, Text } from '../../ui';
import { getSeverity } from './diet-items';
import { useProfileWording } from './use-profile-wording';

export interface ItemListProps {
  items: DietItem[];
  onChange: (items: DietItem[]) => void;
}

/** Sets the severity of `item`, which is an element of `items`. */
export function SeverityChips({ item, items, onChange }: ItemListProps & { item: DietItem }): ReactElement {
  const { t } = useTranslation('profile');
  const { getItemName } = useProfileWording();
  return (
    <View style={styles.container}>
      <RadioChips
        label={getItemName(item)}
        options={SEVERITIES.map((value) => ({ value, label: t(`severities.${value}`) }))}
        value={getSeverity(item)}
        onChange={(severity) =>
          onChange(items.map((other) => (other === item ? { ...item, severity } : other)))
        }
      />
      {item.severity === 'avoid' && (
        <Text role="alert" variant="captionStrong" color="yellow">
          {t('editor.avoidHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.sm } });

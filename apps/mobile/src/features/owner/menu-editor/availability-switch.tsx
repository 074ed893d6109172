import type { DraftDish } from '@menu/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { SPACING, Text, Touchable, useTheme } from '../../../ui';

/** The switch and its caption are one control, since a native switch alone is too small a target. */
export function AvailabilitySwitch({
  dish,
  onToggle,
}: {
  dish: DraftDish;
  onToggle: () => void;
}): ReactElement {
  const { t } = useTranslation('owner');
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={`${t('menu.available')}: ${dish.name}`}
      aria-checked={!dish.isSoldOut}
      onPress={onToggle}
      style={styles.control}
    >
      <View aria-hidden pointerEvents="none">
        <Switch
          value={!dish.isSoldOut}
          trackColor={{ true: colors.primary, false: colors.outline }}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.onPrimary}
        />
      </View>
      <Text variant={dish.isSoldOut ? 'captionStrong' : 'caption'} color={dish.isSoldOut ? 'text' : 'muted'}>
        {t(dish.isSoldOut ? 'fields.isSoldOut' : 'menu.available')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ control: { alignItems: 'center', gap: SPACING.xs, minWidth: 72 } });

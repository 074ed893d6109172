import type { DraftDish } from '@menu/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, SPACING, Text, Touchable } from '../../../ui';

/** Not the native `Switch`, which animates whenever the list recycles its row for another dish. */
export function AvailabilitySwitch({
  dish,
  onToggle,
}: {
  dish: DraftDish;
  onToggle: () => void;
}): ReactElement {
  const { t } = useTranslation('owner');
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={`${t('menu.available')}: ${dish.name}`}
      aria-checked={!dish.isSoldOut}
      onPress={onToggle}
      style={styles.control}
    >
      <View style={[styles.track, !dish.isSoldOut && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
      <Text variant={dish.isSoldOut ? 'captionStrong' : 'caption'} color={dish.isSoldOut ? 'text' : 'muted'}>
        {t(dish.isSoldOut ? 'fields.isSoldOut' : 'menu.available')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: { alignItems: 'center', gap: SPACING.xs, minWidth: 72 },
  track: { width: 44, padding: 3, borderRadius: 13, backgroundColor: colors.outline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.onPrimary },
}));

import ChefHat from 'lucide-react-native/icons/chef-hat';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, SPACING, Text } from '../../ui';

const MAX_COLUMN_COUNT = 5;
const SLOT_SIZE = 46;
/** Uneven angles, as an ink stamp leaves them. */
const STAMP_ROTATIONS = ['-12deg', '7deg', '-3deg', '14deg', '-8deg', '4deg', '10deg'];

interface StampGridProps {
  stamps: number;
  stampsForReward: number;
  /** Stamps that staff are about to add. */
  pendingStamps?: number;
}

function StampSlot({
  index,
  stamps,
  stampsForReward,
  pendingStamps = 0,
}: StampGridProps & { index: number }): ReactElement {
  const styles = useStyles();
  if (index < stamps) {
    const rotate = STAMP_ROTATIONS[index % STAMP_ROTATIONS.length] ?? '0deg';
    return (
      <View style={[styles.slot, styles.stampedSlot, { transform: [{ rotate }] }]}>
        <View style={styles.stamp}>
          <Icon icon={ChefHat} color="onPrimary" size={20} />
        </View>
      </View>
    );
  }
  const isPending = index < stamps + pendingStamps;
  const isReward = index === stampsForReward - 1;
  return (
    <View style={[styles.slot, isPending && styles.pendingSlot]}>
      {isReward || isPending ? (
        <Icon icon={isReward ? Gift : Plus} />
      ) : (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
          {index + 1}
        </Text>
      )}
    </View>
  );
}

/** Decorative: the progress text beside it carries the same information. */
export function StampGrid(props: StampGridProps): ReactElement {
  const styles = useStyles();
  const rowCount = Math.ceil(props.stampsForReward / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(props.stampsForReward / rowCount);
  return (
    <View aria-hidden style={styles.grid}>
      {Array.from({ length: props.stampsForReward }, (_, index) => (
        <View key={index} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
          <StampSlot {...props} index={index} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { alignItems: 'center' },
  slot: {
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: SLOT_SIZE / 2,
    borderColor: colors.outline,
  },
  stampedSlot: { borderWidth: 1.5, borderStyle: 'solid', borderColor: colors.primary },
  pendingSlot: { borderWidth: 1.5, borderColor: colors.primary, backgroundColor: tones.info.background },
  stamp: { padding: SPACING.sm, borderRadius: SLOT_SIZE / 2, backgroundColor: colors.primary },
}));

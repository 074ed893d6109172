import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BORDER_RADIUS, Icon, Row, SPACING, Text, Touchable, useTheme } from '../../ui';
import { STATUS_APPEARANCES } from '../rating/status-badge';
import type { StatusFilter } from './menu-rows';

export const STATUS_COLORS = ['green', 'yellow', 'red'] as const;

export interface StatusCountsProps {
  /** Parallel to `STATUS_COLORS`. */
  dishCounts: readonly number[];
  greenLabel: string;
  statusFilter: StatusFilter;
  onChangeStatusFilter: (statusFilter: StatusFilter) => void;
}

/** The number of dishes of each colour. Each count is also the filter for that colour. */
export function StatusCounts({
  dishCounts,
  greenLabel,
  statusFilter,
  onChangeStatusFilter,
}: StatusCountsProps): ReactElement {
  const { t } = useTranslation('menu');
  const { tones } = useTheme();
  return (
    <Row isWrapping style={styles.group}>
      {STATUS_COLORS.map((color, index) => {
        const label = color === 'green' ? greenLabel : t(`status.${color}`);
        const isChecked = statusFilter === color;
        const { foreground, background } = tones[color];
        return (
          <Touchable
            key={color}
            role="checkbox"
            aria-label={`${label}: ${dishCounts[index]}`}
            aria-checked={isChecked}
            onPress={() => onChangeStatusFilter(isChecked ? 'all' : color)}
            style={[
              styles.count,
              { backgroundColor: background, borderColor: isChecked ? foreground : background },
            ]}
          >
            <Row gap="xs">
              <Icon icon={STATUS_APPEARANCES[color].icon} color={color} size={20} />
              <Text variant="title" color={color}>
                {dishCounts[index]}
              </Text>
            </Row>
            <Text variant="caption" color={color} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch', gap: SPACING.xs },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: BORDER_RADIUS,
  },
});

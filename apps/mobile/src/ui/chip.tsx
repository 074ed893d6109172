import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { BORDER_RADIUS, createStyles, SPACING, useTheme, type Tone } from './theme';
import { Touchable, type PressHandler } from './touchable';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

/** A static label on a tinted fill. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon icon={icon} color={tone} size={16} />}
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

interface ChipProps {
  label: string;
  onPress: PressHandler;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
  icon?: IconComponent;
}

/** A compact control. Its outline is smaller than its target. */
export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isChecked,
  icon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isChecked ? 'onPrimary' : 'primary';
  const visibleIcon = isChecked && role === 'checkbox' ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isChecked && styles.checkedChip]}>
        {visibleIcon && <Icon icon={visibleIcon} color={color} size={16} />}
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** The chips wrap, so long translations stay whole. */
export function ChipGroup(props: ViewProps): ReactElement {
  return <View {...props} style={useStyles().group} />;
}

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface RadioChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few. */
export function RadioChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioChipsProps<Value>): ReactElement {
  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: BORDER_RADIUS,
  },
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: BORDER_RADIUS,
  },
  checkedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));

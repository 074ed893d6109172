import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { BORDER_RADIUS, createStyles, getColor, SPACING, useTheme, type ColorName } from './theme';
import { Touchable, type PressHandler } from './touchable';

const COLOR_BY_VARIANT = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  danger: 'red',
} as const;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof COLOR_BY_VARIANT;
  icon?: IconComponent;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const color = COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator color={getColor(theme, color)} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text variant="label" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  onPress: PressHandler;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ label, icon, onPress, color, isDisabled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.iconButton}>
      <Icon icon={icon} color={color} size={24} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: BORDER_RADIUS,
  },
  primary: { minHeight: 52, backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.primary },
  plain: { paddingHorizontal: SPACING.sm },
  danger: { borderWidth: 1, borderColor: tones.red.foreground },
  iconButton: { alignItems: 'center' },
}));

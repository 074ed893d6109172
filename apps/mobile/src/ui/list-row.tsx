import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles, SPACING } from './theme';
import { Touchable, type PressHandler } from './touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Shown before the title, instead of `icon`. */
  leading?: ReactNode;
  /** Muted text after the title, such as the current choice. */
  value?: string;
  isDestructive?: boolean;
}

function getRowLabel({ title, subtitle, value }: RowContentProps): string {
  return [title, subtitle, value].filter(Boolean).join(', ');
}

function RowContent({ title, subtitle, icon, leading, value, isDestructive }: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {icon ? <Icon icon={icon} color={isDestructive ? 'red' : 'primary'} /> : leading}
      <View style={styles.titles}>
        <Text color={isDestructive ? 'red' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? <Text color="muted">{value}</Text> : null}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: PressHandler;
  /** Replaces the chevron. It is outside the row's own target, so it can be a control. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={getRowLabel(content)} onPress={onPress} style={styles.content}>
          <RowContent {...content} />
          {!trailing && <Icon icon={ChevronRight} color="muted" size={20} isDirectional />}
        </Touchable>
      ) : (
        <View style={styles.content}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
}

interface ChoiceRowProps extends RowContentProps {
  role?: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: PressHandler;
  hasDivider?: boolean;
}

export function ChoiceRow({
  role = 'checkbox',
  isChecked,
  onPress,
  hasDivider = true,
  ...content
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, !hasDivider && styles.rowWithoutDivider]}>
      <Touchable
        role={role}
        aria-label={getRowLabel(content)}
        aria-checked={isChecked}
        onPress={onPress}
        style={styles.content}
      >
        <RowContent {...content} />
        <View
          style={[
            styles.indicator,
            role === 'radio' && styles.radioIndicator,
            isChecked && styles.checkedIndicator,
          ]}
        >
          {isChecked && <Icon icon={Check} color="onPrimary" size={16} />}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  rowWithoutDivider: { borderBottomWidth: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: colors.outline,
  },
  radioIndicator: { borderRadius: 12 },
  checkedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

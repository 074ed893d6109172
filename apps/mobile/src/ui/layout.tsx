import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from './text';
import { createStyles, SPACING, useTheme } from './theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Column({ gap = 'md', style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[{ gap: SPACING[gap] }, style]} />;
}

export function Row({
  gap = 'sm',
  isWrapping,
  style,
  ...props
}: ColumnProps & { isWrapping?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.row, { gap: SPACING[gap] }, isWrapping && styles.wrapping, style]} />
  );
}

export function Divider({ isDouble }: { isDouble?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={isDouble ? styles.doubleDivider : styles.divider} />;
}

/** The dotted line between a name and its price. It fills the free width of a row. */
export const DotLeader = memo(function DotLeader(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.dotLeader}>
      <Svg width="100%" height={2} style={StyleSheet.absoluteFill}>
        <Line
          x1={1}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.outline}
          strokeWidth={1.5}
          strokeDasharray="0.1 5"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

interface SectionProps {
  title: string;
  titleVariant?: 'heading' | 'title';
  /** A control beside the title. */
  action?: ReactNode;
  /** The space between children. List rows need none. */
  gap?: keyof typeof SPACING;
  children?: ReactNode;
}

export function Section({
  title,
  titleVariant = 'heading',
  action,
  gap,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Row gap="md">
        <Text role="heading" variant={titleVariant} color="primary">
          {title}
        </Text>
        <View style={styles.sectionDivider} />
        {action}
      </Row>
      <View style={gap && { gap: SPACING[gap] }}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.rule },
  doubleDivider: { height: 5, borderTopWidth: 2, borderBottomWidth: 1, borderColor: colors.primary },
  dotLeader: { flex: 1, minWidth: SPACING.sm, height: 2, marginVertical: 6 },
  section: { gap: SPACING.sm, paddingTop: SPACING.sm },
  sectionDivider: { flex: 1, height: 1, backgroundColor: colors.primary },
}));

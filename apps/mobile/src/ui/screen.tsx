import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MAX_CONTENT_WIDTH, SPACING } from './theme';

interface ScreenProps {
  children: ReactNode;
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a virtualised list: it then gets no scroll view and no padding. */
  isScrollable?: boolean;
  /** Pass false when the navigator shows no header, so that the content clears the status bar. */
  hasHeader?: boolean;
  /** The space kept visible below a focused field, for its error or suggestions. */
  keyboardClearance?: number;
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  hasHeader = true,
  keyboardClearance = 48,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + keyboardClearance}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View style={[styles.column, styles.paddedContent, { marginBottom: bottomInset }]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.column, styles.fixedContent, { marginBottom: bottomInset }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View
            style={[styles.column, styles.footerContent]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1 },
  paddedContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.lg,
  },
  fixedContent: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.background },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.page, paddingVertical: SPACING.md },
}));

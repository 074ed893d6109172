import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import type { Option } from './chip';
import { ChoiceRow } from './list-row';
import { Text } from './text';
import { createStyles, MAX_CONTENT_WIDTH, SPACING } from './theme';

interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A modal panel at the bottom of the screen. Android's back button and a tap outside close it. */
export function Sheet({ title, isVisible, onClose, children, footer }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.xxl }]}
        />
        <View aria-modal style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton label={t('actions.close')} icon={X} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among many. Choosing closes the sheet. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function handleSelect(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role="radio"
            title={option.label}
            subtitle={option.description}
            isChecked={option.value === value}
            onPress={() => handleSelect(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: SPACING.lg,
    borderTopRightRadius: SPACING.lg,
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.rule },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  title: { flex: 1, paddingHorizontal: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.page, paddingBottom: SPACING.lg },
}));

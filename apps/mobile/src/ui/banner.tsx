import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/get-error-message';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { BORDER_RADIUS, SPACING, useTheme, type Tone } from './theme';
import { Touchable, type PressHandler } from './touchable';
import { useAnnouncement } from './use-announcement';

const ICON_BY_TONE: Record<Tone, IconComponent> = {
  green: CircleCheck,
  yellow: TriangleAlert,
  red: CircleAlert,
  neutral: Info,
  info: Info,
};

export interface Action {
  label: string;
  onPress: PressHandler;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = ICON_BY_TONE[tone],
  action,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  useAnnouncement(tone === 'red' ? `${title ?? ''} ${message}` : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].background }]}>
      <View accessible role="alert" style={styles.content}>
        <Icon icon={icon} color={tone} size={20} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="captionStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress}>
          <Text variant="captionStrong" color={tone} isCentered style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** The banner for a failed request. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: PressHandler }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="red"
      message={getErrorMessage(error, t)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: BORDER_RADIUS,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 190,
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});

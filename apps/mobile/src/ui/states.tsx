import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { getErrorMessage } from '../api/get-error-message';
import type { Action } from './banner';
import { Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles, SPACING, useTheme } from './theme';
import type { PressHandler } from './touchable';

/** An icon inside two concentric circles. */
export function Illustration({ icon }: { icon: IconComponent }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.outerCircle}>
      <View style={styles.innerCircle}>
        <Icon icon={icon} size={32} />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="muted" isCentered>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" label={action.label} onPress={action.onPress} />}
      {children}
    </View>
  );
}

interface ErrorStateProps {
  /** Determines the title when `title` is absent. */
  error?: unknown;
  title?: string;
  message?: string;
  onRetry: PressHandler;
}

export function ErrorState({ error, title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      title={title ?? getErrorMessage(error, t)}
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label ?? t('loading')} style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      {label ? <Text color="muted">{label}</Text> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.page,
  },
  outerCircle: {
    padding: SPACING.md,
    borderWidth: 1.5,
    borderRadius: 52,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  innerCircle: { padding: SPACING.page, borderWidth: 1, borderRadius: 40, borderColor: colors.rule },
}));

import { formatShortCode, LOYALTY_TOKEN_LIFETIME_MS, loyaltyTokenSchema } from '@menu/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useServices } from '../../services/services-context';
import { useIsOnline } from '../../services/use-is-online';
import { useIsScreenActive } from '../../services/use-is-screen-active';
import { usePresentationMode } from '../../services/use-presentation-mode';
import { Banner, BORDER_RADIUS, Column, ErrorState, LoadingState, Text } from '../../ui';
import { useAuthenticatedClient } from '../session/use-session';

/** Leaves staff at least half of a code's lifetime to finish an entry after scanning it. */
const RENEWAL_INTERVAL_MS = LOYALTY_TOKEN_LIFETIME_MS / 2;
const RETRY_INTERVAL_MS = 5000;
const QR_SIZE = 216;
const QR_QUIET_ZONE = 30;

interface LoyaltyCodeProps {
  userId: string;
  /** The total over all cards. An event binds the code to one restaurant, so a change renews the code. */
  eventCount: number;
  /** Shown below a working code only, so that one outage is not reported twice. */
  children?: ReactNode;
}

function RotatingCode({ userId, eventCount, children }: LoyaltyCodeProps): ReactElement {
  const { t } = useTranslation('loyalty');
  const { createUuid } = useServices();
  const client = useAuthenticatedClient();
  // Part of the key, so that a code from before the app went to the background is never shown.
  const [mountId] = useState(createUuid);
  const {
    data: code,
    error,
    refetch,
  } = useQuery({
    queryKey: [userId, 'loyalty-code', mountId, eventCount],
    queryFn: () => client.requestJson({ method: 'POST', path: '/loyalty/token', schema: loyaltyTokenSchema }),
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : RENEWAL_INTERVAL_MS),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  usePresentationMode();

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!code) return <LoadingState />;
  return (
    <Column gap="sm">
      <View accessible role="img" aria-label={t('code.label')} style={styles.qrFrame}>
        <QRCode
          value={code.token}
          size={QR_SIZE}
          quietZone={QR_QUIET_ZONE}
          color="black"
          backgroundColor="white"
        />
      </View>
      <Text aria-label={[...code.shortCode].join(' ')} isCentered style={styles.shortCode}>
        {formatShortCode(code.shortCode)}
      </Text>
      <Text variant="caption" color="muted" isCentered>
        {t('code.hint')}
      </Text>
      {children}
    </Column>
  );
}

/** The diner's QR code and short code. They are shown only while they can be renewed. */
export function LoyaltyCode(props: LoyaltyCodeProps): ReactElement {
  const { t } = useTranslation(['loyalty', 'common']);
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  if (!isOnline) {
    return <Banner tone="neutral" icon={WifiOff} title={t('common:offline')} message={t('code.offline')} />;
  }
  return <View style={styles.container}>{isScreenActive && <RotatingCode {...props} />}</View>;
}

const styles = StyleSheet.create({
  // Reserves the height of a loaded code, so that the cards below do not move.
  container: { minHeight: QR_SIZE + 68 },
  qrFrame: { alignSelf: 'center', overflow: 'hidden', borderRadius: BORDER_RADIUS },
  shortCode: {
    fontSize: 24,
    lineHeight: 32,
    fontWeight: '600',
    letterSpacing: 3,
    fontVariant: ['tabular-nums'],
    writingDirection: 'ltr',
  },
});

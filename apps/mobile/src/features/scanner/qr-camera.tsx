import { CameraView, useCameraPermissions } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { useIsScreenActive } from '../../services/use-is-screen-active';
import { BORDER_RADIUS, createStyles, DARK_THEME, EmptyState, Icon, SPACING, Touchable } from '../../ui';

/** The camera reports a code on every frame. A code counts again only after being absent for this long. */
const REPEAT_INTERVAL_MS = 2000;

interface QrCameraProps {
  /** Called once for each appearance of a code. */
  onScan: (text: string) => void;
}

function Viewfinder({ onScan, onMountError }: QrCameraProps & { onMountError: () => void }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenTimes = useRef(new Map<string, number>());

  function handleBarcode({ data }: { data: string }): void {
    const lastSeenAt = lastSeenTimes.current.get(data) ?? -Infinity;
    lastSeenTimes.current.set(data, clock.now());
    if (clock.now() - lastSeenAt >= REPEAT_INTERVAL_MS) onScan(data);
  }

  return (
    <>
      <CameraView
        accessibilityLabel={t('camera.viewfinder')}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        enableTorch={isTorchOn}
        onBarcodeScanned={handleBarcode}
        onMountError={onMountError}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.frame} />
      <Touchable
        role="switch"
        aria-label={t('camera.torch')}
        aria-checked={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.activeTorch]}
      >
        <Icon icon={Flashlight} color={isTorchOn ? 'onPrimary' : 'primary'} />
      </Touchable>
    </>
  );
}

/** A QR viewfinder with its permission states. The calling screen puts a field for manual entry below it. */
export function QrCamera({ onScan }: QrCameraProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const styles = useStyles();
  const isScreenActive = useIsScreenActive();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasMountError, setHasMountError] = useState(false);

  // The user can grant or revoke the permission in the system settings while the app is in the background.
  useEffect(() => {
    if (isScreenActive) void refreshPermission();
  }, [isScreenActive, refreshPermission]);

  if (permission?.status === 'denied') {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('camera.deniedTitle')}
        message={t('camera.deniedMessage')}
        action={{ label: t('camera.openSettings'), onPress: system.openSettings }}
      />
    );
  }
  if (hasMountError) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('camera.unavailable')}
        action={{ label: t('actions.retry'), onPress: () => setHasMountError(false) }}
      />
    );
  }
  return (
    <View style={styles.container}>
      {permission?.granted && isScreenActive && (
        <Viewfinder onScan={onScan} onMountError={() => setHasMountError(true)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: BORDER_RADIUS,
    backgroundColor: DARK_THEME.colors.surface,
  },
  frame: {
    width: 190,
    height: 190,
    borderWidth: 2,
    borderRadius: SPACING.lg,
    borderColor: DARK_THEME.colors.text,
  },
  torch: {
    position: 'absolute',
    end: SPACING.md,
    bottom: SPACING.md,
    alignItems: 'center',
    borderRadius: SPACING.xl,
    backgroundColor: colors.background,
  },
  activeTorch: { backgroundColor: colors.primary },
}));

import { parseMenuCodeOrUrl, parseMenuUrl } from '@menu/contract';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import { useIsOnline } from '../../services/use-is-online';
import { Banner, Button, FormField, IconButton, Screen } from '../../ui';
import { PaperMenuButton } from '../paper-menu/entry-points';
import { QrCamera } from './qr-camera';

const MAX_ENTRY_LENGTH = 2048;

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { apiUrl, playHaptic, system } = useServices();
  const isOnline = useIsOnline();
  const [hasScannedForeignCode, setHasScannedForeignCode] = useState(false);
  const hasOpenedMenu = useRef(false);
  const { control, handleSubmit, setError, setValue } = useForm({ defaultValues: { entry: '' } });

  function openMenu(menuCode: string): void {
    hasOpenedMenu.current = true;
    navigation.replace('Menu', { menuId: menuCode });
  }

  function handleScan(text: string): void {
    if (hasOpenedMenu.current) return; // One frame can contain several codes.
    const menuCode = parseMenuUrl(text, apiUrl);
    playHaptic(menuCode ? 'success' : 'error');
    if (menuCode) openMenu(menuCode);
    else setHasScannedForeignCode(true);
  }

  const submitEntry = handleSubmit(({ entry }) => {
    const menuCode = parseMenuCodeOrUrl(entry, apiUrl);
    if (menuCode) openMenu(menuCode);
    else setError('entry', { type: 'pattern' });
  });

  async function pasteEntry(): Promise<void> {
    setValue('entry', (await system.readClipboardText()).slice(0, MAX_ENTRY_LENGTH), {
      shouldValidate: true,
    });
  }

  return (
    <Screen footer={<Button label={t('scanner.openMenu')} onPress={submitEntry} />}>
      {!isOnline && <Banner tone="neutral" icon={WifiOff} message={t('scanner.offline')} />}
      {hasScannedForeignCode && <Banner tone="red" message={t('scanner.invalidCode')} />}
      {hasScannedForeignCode && <PaperMenuButton />}
      <QrCamera onScan={handleScan} />
      <FormField
        control={control}
        name="entry"
        label={t('scanner.menuCode')}
        hint={t('scanner.menuCodeHint')}
        invalidMessage={t('scanner.invalidCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_ENTRY_LENGTH}
        returnKeyType="go"
        onSubmitEditing={() => void submitEntry()}
        trailing={<IconButton label={t('common:actions.paste')} icon={ClipboardPaste} onPress={pasteEntry} />}
      />
    </Screen>
  );
}

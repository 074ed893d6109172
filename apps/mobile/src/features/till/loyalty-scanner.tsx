import { parseLoyaltyCode, stampLookupSchema } from '@menu/contract';
import { useMutation } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import { Banner, IconButton, Row, Text, TextField, useTheme } from '../../ui';
import { QrCamera } from '../scanner/qr-camera';
import { useAuthenticatedClient } from '../session/use-session';
import { TillErrorBanner } from './till-error-banner';
import { useSetLastEntry } from './use-stamp-write';

/** Scans or accepts a typed loyalty code, looks its card up, and opens Stamp entry. */
export function LoyaltyScanner(): ReactElement {
  const { t } = useTranslation('loyalty');
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const navigation = useAppNavigation();
  const client = useAuthenticatedClient();
  const setLastEntry = useSetLastEntry();
  const [typedCode, setTypedCode] = useState('');
  const [isCodeMalformed, setIsCodeMalformed] = useState(false);

  const cardLookup = useMutation({
    mutationFn: (token: string) =>
      client.requestJson({
        method: 'POST',
        path: '/stamps/lookup',
        body: { token },
        schema: stampLookupSchema,
      }),
    onSuccess(lookup, token) {
      playHaptic('success');
      setTypedCode('');
      navigation.navigate('StampEntry', { token, lookup });
    },
    onError: () => playHaptic('error'),
  });

  function submitCode(text: string): void {
    if (cardLookup.isPending) return;
    Keyboard.dismiss();
    const code = parseLoyaltyCode(text);
    setIsCodeMalformed(!code);
    if (code) {
      setLastEntry(null);
      cardLookup.mutate(code.value);
    } else {
      cardLookup.reset();
      playHaptic('error');
    }
  }

  return (
    <>
      {isCodeMalformed && <Banner tone="red" message={t('errors.unknown')} />}
      {cardLookup.isError && (
        <TillErrorBanner error={cardLookup.error} onRetry={() => submitCode(cardLookup.variables)} />
      )}
      <Row>
        <Text color="muted">{t('till.hint')}</Text>
        {cardLookup.isPending && <ActivityIndicator color={colors.primary} />}
      </Row>
      <QrCamera onScan={submitCode} />
      <TextField
        label={t('till.codeLabel')}
        value={typedCode}
        onChangeText={setTypedCode}
        onSubmitEditing={() => submitCode(typedCode)}
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="search"
        trailing={
          <IconButton
            label={t('till.findCard')}
            icon={Search}
            isDisabled={typedCode === ''}
            onPress={() => submitCode(typedCode)}
          />
        }
      />
    </>
  );
}

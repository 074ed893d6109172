import { MIN_STAMP_DELTA, type StampEvent } from '@menu/contract';
import Gift from 'lucide-react-native/icons/gift';
import Stamp from 'lucide-react-native/icons/stamp';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/get-error-code';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../services/use-is-online';
import { Banner, Button, Screen, Section, useConfirmation } from '../../ui';
import { StampCardView } from '../loyalty/stamp-card-view';
import { StampEventRow } from '../loyalty/stamp-event-row';
import { useFormatVisitTime } from '../loyalty/use-format-visit-time';
import { RequireUser } from '../session/require-user';
import { StampAmountPicker } from './stamp-amount-picker';
import { TillErrorBanner } from './till-error-banner';
import { useConfirmUndo } from './use-confirm-undo';
import { useStampWrite, type StampWrite } from './use-stamp-write';

function isDuplicateStampError(error: unknown): boolean {
  return getErrorCode(error) === 'duplicate_stamp';
}

function StampEntry({ navigation, route }: ScreenProps<'StampEntry'>): ReactElement {
  const { t } = useTranslation('loyalty');
  const { token, lookup } = route.params;
  const isOnline = useIsOnline();
  const formatVisitTime = useFormatVisitTime();
  const requestConfirmation = useConfirmation();
  const confirmUndo = useConfirmUndo();
  const mutation = useStampWrite(lookup.displayName);
  const [delta, setDelta] = useState(MIN_STAMP_DELTA);
  const isDisabled = !isOnline || mutation.isPending || mutation.isSuccess;

  function sendWrite(write: StampWrite): void {
    mutation.mutate(write, {
      onSuccess: () => navigation.popTo('Home'),
      onError(error) {
        if (write.type === 'add' && isDuplicateStampError(error)) void handleDuplicate(write.delta);
      },
    });
  }

  async function handleDuplicate(refusedDelta: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('entry.duplicateTitle'),
      message: t('entry.duplicateMessage'),
      confirmLabel: t('entry.add'),
    });
    if (isConfirmed) sendWrite({ type: 'add', token, delta: refusedDelta, confirmDuplicate: true });
  }

  async function handleRedeem(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('entry.redeem'),
      message: lookup.rewardText,
      confirmLabel: t('entry.redeem'),
    });
    if (isConfirmed) sendWrite({ type: 'redeem', token });
  }

  async function handleUndo(event: StampEvent): Promise<void> {
    if (await confirmUndo(event)) sendWrite({ type: 'undo', eventId: event.id });
  }

  function getButtonState(type: StampWrite['type']): { isDisabled: boolean; isLoading: boolean } {
    return { isDisabled, isLoading: mutation.isPending && mutation.variables.type === type };
  }

  return (
    <Screen
      footer={
        <>
          {!isOnline && <Banner tone="yellow" icon={WifiOff} message={t('till.offline')} />}
          {isOnline && mutation.isError && !isDuplicateStampError(mutation.error) && (
            <TillErrorBanner error={mutation.error} onRetry={() => sendWrite(mutation.variables)} />
          )}
          <StampAmountPicker value={delta} onChange={setDelta} />
          <Button
            {...getButtonState('add')}
            icon={Stamp}
            label={t('entry.add')}
            onPress={() => sendWrite({ type: 'add', token, delta })}
          />
        </>
      }
    >
      <StampCardView
        title={lookup.displayName}
        subtitle={
          lookup.lastVisitAt
            ? t('entry.lastVisit', { date: formatVisitTime(lookup.lastVisitAt) })
            : t('entry.firstVisit')
        }
        card={lookup}
        pendingStamps={delta}
      />
      {lookup.rewardsReady > 0 && (
        <Button
          {...getButtonState('redeem')}
          variant="secondary"
          icon={Gift}
          label={t('entry.redeem')}
          onPress={handleRedeem}
        />
      )}
      {lookup.visits.length > 0 && (
        <Section title={t('history.title')}>
          {lookup.visits.map((event) => (
            <StampEventRow
              key={event.id}
              event={event}
              trailing={
                event.id === lookup.undoableEventId && (
                  <Button
                    {...getButtonState('undo')}
                    variant="plain"
                    label={t('till.undo')}
                    onPress={() => handleUndo(event)}
                  />
                )
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

export function StampEntryScreen(props: ScreenProps<'StampEntry'>): ReactElement {
  return <RequireUser>{() => <StampEntry {...props} />}</RequireUser>;
}

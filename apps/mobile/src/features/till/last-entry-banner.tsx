import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, useAnnouncement } from '../../ui';
import { describeBalance } from '../loyalty/stamp-card-view';
import { describeStampEvent } from '../loyalty/stamp-event-row';
import { TillErrorBanner } from './till-error-banner';
import { useConfirmUndo } from './use-confirm-undo';
import { useStampWrite, type LastEntry } from './use-stamp-write';

export function LastEntryBanner({ entry }: { entry: LastEntry }): ReactElement {
  const { t } = useTranslation('loyalty');
  const { displayName, event, result } = entry;
  const confirmUndo = useConfirmUndo();
  const write = useStampWrite(displayName);
  const title = `${displayName} · ${describeStampEvent(event, t)}`;
  useAnnouncement(title);

  function sendUndo(): void {
    write.mutate({ type: 'undo', eventId: result.eventId });
  }

  async function handleUndo(): Promise<void> {
    if (await confirmUndo(event)) sendUndo();
  }

  const isUndoable = event.type !== 'undo' && write.isIdle;
  return (
    <>
      <Banner
        icon={Stamp}
        title={title}
        message={describeBalance(result, t)}
        action={isUndoable ? { label: t('till.undo'), onPress: handleUndo } : undefined}
      />
      {write.error && <TillErrorBanner error={write.error} onRetry={sendUndo} />}
    </>
  );
}

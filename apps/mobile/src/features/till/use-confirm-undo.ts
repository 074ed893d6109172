import type { StampEvent } from '@menu/contract';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../ui';
import { describeStampEvent } from '../loyalty/stamp-event-row';

export function useConfirmUndo(): (event: Pick<StampEvent, 'type' | 'delta'>) => Promise<boolean> {
  const { t } = useTranslation('loyalty');
  const requestConfirmation = useConfirmation();
  return (event) =>
    requestConfirmation({
      title: t('till.undoQuestion'),
      message: describeStampEvent(event, t),
      confirmLabel: t('till.undo'),
      isDestructive: true,
    });
}

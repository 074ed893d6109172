import type { StampEvent } from '@menu/contract';
import type { TFunction } from 'i18next';
import Gift from 'lucide-react-native/icons/gift';
import Stamp from 'lucide-react-native/icons/stamp';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui';
import { useFormatVisitTime } from './use-format-visit-time';

const ICON_BY_EVENT_TYPE = { add: Stamp, redeem: Gift, undo: Undo2 };

export function describeStampEvent(
  event: Pick<StampEvent, 'type' | 'delta'>,
  t: TFunction<'loyalty'>,
): string {
  return t(`history.${event.type}`, { number: event.delta });
}

export function StampEventRow({
  event,
  trailing,
}: {
  event: StampEvent;
  trailing?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('loyalty');
  const formatVisitTime = useFormatVisitTime();
  return (
    <ListRow
      icon={ICON_BY_EVENT_TYPE[event.type]}
      title={describeStampEvent(event, t)}
      subtitle={formatVisitTime(event.createdAt)}
      trailing={trailing}
    />
  );
}

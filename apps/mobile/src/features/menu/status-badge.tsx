import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import List from 'lucide-react-native/icons/list';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type IconComponent, type Tone } from '../../ui';

/** `listed` is green for an empty profile, and `unavailable` is pending while offline. */
export const STATUS_APPEARANCES = {
  green: { tone: 'green', icon: CircleCheck },
  listed: { tone: 'green', icon: List },
  yellow: { tone: 'yellow', icon: TriangleAlert },
  failed: { tone: 'yellow', icon: TriangleAlert },
  red: { tone: 'red', icon: OctagonX },
  pending: { tone: 'neutral', icon: Hourglass },
  unavailable: { tone: 'neutral', icon: CloudOff },
} as const satisfies Record<string, { tone: Tone; icon: IconComponent }>;

export type DishStatus = keyof typeof STATUS_APPEARANCES;

export function StatusBadge({ status }: { status: DishStatus }): ReactElement {
  const { t } = useTranslation('menu');
  return <Badge label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

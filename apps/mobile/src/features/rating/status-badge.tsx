import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import List from 'lucide-react-native/icons/list';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type IconComponent, type Tone } from '../../ui';
import type { DishStatus } from './rate-dish';

export const STATUS_APPEARANCES: Record<DishStatus, { tone: Tone; icon: IconComponent }> = {
  green: { tone: 'green', icon: CircleCheck },
  listed: { tone: 'green', icon: List },
  yellow: { tone: 'yellow', icon: TriangleAlert },
  unknown: { tone: 'yellow', icon: CircleQuestionMark },
  failed: { tone: 'yellow', icon: TriangleAlert },
  red: { tone: 'red', icon: OctagonX },
  pending: { tone: 'neutral', icon: Hourglass },
  unavailable: { tone: 'neutral', icon: CloudOff },
};

export function StatusBadge({ status }: { status: DishStatus }): ReactElement {
  const { t } = useTranslation('menu');
  return <Badge label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

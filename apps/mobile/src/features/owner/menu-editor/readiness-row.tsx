import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { ListRow } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { useReviewQuery } from '../owner-queries';

export function ReadinessRow(): ReactNode {
  const { t } = useTranslation(['owner', 'common']);
  const { navigate } = useAppNavigation();
  const { menu } = useDraft();
  const readiness = useReviewQuery().data?.readiness;
  if (menu.dishes.length === 0) return null;
  const counts = readiness ? `${readiness.greenEligibleCount}/${readiness.dishCount}` : '…';
  return (
    <ListRow
      icon={ListChecks}
      title={t('readiness.title')}
      subtitle={`${t('readiness.canBeGreen')}: ${counts}`}
      onPress={() => navigate('MenuReadiness')}
    />
  );
}

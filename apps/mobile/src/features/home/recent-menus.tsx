import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useAppNavigation } from '../../navigation/routes';
import { Button, EmptyState, ErrorBanner, IconButton, ListRow, Section, useConfirmation } from '../../ui';
import { isPaperMenuId } from '../menu-cache/cached-menu';
import { RECENT_MENUS_PAGE_SIZE, useRecentMenusQuery } from '../menu-cache/menu-queries';
import type { MenuSummary } from '../menu-cache/menu-table';
import { useMenuCache } from '../menu-cache/use-menu-cache';

const ADDITIONAL_PAGE_SIZE = 20;

interface RecentMenuRowProps {
  menu: MenuSummary;
  onRemove: (menuId: string) => void;
}

const RecentMenuRow = memo(function RecentMenuRow({ menu, onRemove }: RecentMenuRowProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const requestConfirmation = useConfirmation();
  const removeLabel = t('common:actions.remove');

  async function handleRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('removeMenu'),
      message: menu.restaurantName,
      confirmLabel: removeLabel,
      isDestructive: true,
    });
    if (isConfirmed) onRemove(menu.id);
  }

  return (
    <ListRow
      icon={isPaperMenuId(menu.id) ? FileText : Utensils}
      title={menu.restaurantName}
      subtitle={formatDate(menu.openedAt)}
      onPress={() => navigation.navigate('Menu', { menuId: menu.id })}
      trailing={
        <IconButton
          label={`${removeLabel}: ${menu.restaurantName}`}
          icon={X}
          color="muted"
          onPress={handleRemove}
        />
      }
    />
  );
});

export function RecentMenus(): ReactElement | null {
  const { t } = useTranslation('home');
  const deletion = useMutation({ mutationFn: useMenuCache().deleteMenu });
  const [visibleCount, setVisibleCount] = useState(RECENT_MENUS_PAGE_SIZE);
  const { data: menus, error, refetch } = useRecentMenusQuery(visibleCount);

  if (error) return <ErrorBanner error={error} onRetry={refetch} />;
  if (!menus) return null;
  if (menus.length === 0) return <EmptyState icon={QrCode} title={t('empty')} />;
  return (
    <Section title={t('recentRestaurants')}>
      {deletion.isError && <ErrorBanner error={deletion.error} />}
      {menus.slice(0, visibleCount).map((menu) => (
        <RecentMenuRow key={menu.id} menu={menu} onRemove={deletion.mutate} />
      ))}
      {menus.length > visibleCount && (
        <Button
          variant="plain"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + ADDITIONAL_PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

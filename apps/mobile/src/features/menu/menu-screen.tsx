import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../services/use-is-online';
import { EmptyState, ErrorState, LoadingState, Screen } from '../../ui';
import { isPaperMenuId } from '../menu-cache/cached-menu';
import { useCachedMenuQuery } from '../menu-cache/menu-queries';
import { useMenuCache } from '../menu-cache/use-menu-cache';
import {
  isMenuNotFoundError,
  useMenuRevalidation,
  type MenuRevalidation,
} from '../menu-cache/use-menu-revalidation';
import { PaperMenuButton } from '../paper-menu/entry-points';
import { useStaffAnswersQuery } from '../staff-question/staff-answer-queries';
import { MenuList } from './menu-list';

/** The state of a menu of which the device has no readable copy. */
function UncachedMenuState({
  menuId,
  revalidation,
}: {
  menuId: string;
  revalidation: MenuRevalidation;
}): ReactElement {
  const { t } = useTranslation(['home', 'menu', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const scanAction = { label: t('scanMenu'), onPress: () => navigation.replace('Scanner') };

  if (isPaperMenuId(menuId) || isMenuNotFoundError(revalidation.error)) {
    const title = isPaperMenuId(menuId) ? t('common:storage.unreadableTitle') : t('scanner.invalidCode');
    return (
      <EmptyState icon={QrCode} title={title} action={scanAction}>
        <PaperMenuButton />
      </EmptyState>
    );
  }
  if (!isOnline) return <EmptyState icon={WifiOff} title={t('scanner.offline')} />;
  if (revalidation.isError) return <ErrorState error={revalidation.error} onRetry={revalidation.refetch} />;
  return <LoadingState label={t('menu:loading')} />;
}

export function MenuScreen({ route }: ScreenProps<'Menu'>): ReactElement {
  const { menuId } = route.params;
  const menuCache = useMenuCache();
  const menu = useCachedMenuQuery(menuId).data;
  const staffAnswers = useStaffAnswersQuery(menuId).data;
  const revalidation = useMenuRevalidation(menuId);

  useEffect(() => {
    menuCache.markOpened(menuId).catch(console.warn);
  }, [menuCache, menuId]);

  if (menu && staffAnswers) return <MenuList key={menuId} menu={menu} revalidation={revalidation} />;
  return (
    <Screen>{menu === null && <UncachedMenuState menuId={menuId} revalidation={revalidation} />}</Screen>
  );
}

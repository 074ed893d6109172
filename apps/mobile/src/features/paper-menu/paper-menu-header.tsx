import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui';
import { useCachedMenuQuery } from '../menu-cache/menu-queries';
import { useMenuCache } from '../menu-cache/use-menu-cache';
import { getSavedDraft, refreshPaperMenu } from './build-paper-menu';
import { UnreadableLinesBanner } from './unreadable-lines-banner';

/** Shown above the dishes of a paper menu. */
export function PaperMenuHeader({ menuId }: { menuId: string }): ReactNode {
  const { t } = useTranslation(['paper', 'common']);
  const navigation = useAppNavigation();
  const menuCache = useMenuCache();
  const displayLanguage = useLanguage();
  const menu = useCachedMenuQuery(menuId).data;
  const draft = menu ? getSavedDraft(menu) : undefined;

  useEffect(() => {
    if (!menu) return;
    const refreshedMenu = refreshPaperMenu(menu, displayLanguage);
    if (refreshedMenu !== menu) menuCache.saveMenu(refreshedMenu).catch(console.warn);
  }, [displayLanguage, menu, menuCache]);

  return (
    <>
      <Banner
        message={t('neverGreen')}
        action={
          draft && {
            label: t('common:actions.edit'),
            onPress: () => navigation.navigate('PaperMenuReview', { draft, menuId }),
          }
        }
      />
      <UnreadableLinesBanner lines={draft?.lines ?? []} />
    </>
  );
}

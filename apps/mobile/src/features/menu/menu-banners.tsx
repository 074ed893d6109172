import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/get-error-message';
import { useFormatters } from '../../i18n/use-formatters';
import { useCurrentTime } from '../../services/use-current-time';
import { useIsOnline } from '../../services/use-is-online';
import { Banner } from '../../ui';
import { useMenuCompletion } from '../analysis/use-menu-completion';
import { isMenuStale, type CachedMenu } from '../menu-cache/cached-menu';
import type { MenuRevalidation } from '../menu-cache/use-menu-revalidation';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

interface MenuBannersProps {
  menu: CachedMenu;
  revalidation: MenuRevalidation;
}

/** Shows the age of a copy that the server has not just confirmed. */
function CacheAgeBanner({ menu, revalidation }: MenuBannersProps): ReactElement | null {
  const { t } = useTranslation(['common', 'menu']);
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime();
  const cacheAgeMs = currentTime - menu.confirmedAt;
  const tone = isMenuStale(menu, currentTime) ? 'yellow' : 'neutral';
  const message =
    cacheAgeMs < DAY_MS
      ? t('menu:cache.savedAt', { time: formatDateTime(menu.confirmedAt) })
      : t('menu:cache.ageInDays', { count: Math.floor(cacheAgeMs / DAY_MS) });

  if (menu.isWithdrawn) return <Banner tone="yellow" title={t('menu:cache.withdrawn')} message={message} />;
  if (!isOnline) return <Banner tone={tone} icon={WifiOff} title={t('offline')} message={message} />;
  if (revalidation.isError) {
    return (
      <Banner
        tone={tone}
        title={getErrorMessage(revalidation.error, t)}
        message={message}
        action={{ label: t('actions.retry'), onPress: revalidation.refetch }}
      />
    );
  }
  return cacheAgeMs > HOUR_MS ? (
    <Banner tone={tone} title={t('menu:cache.updating')} message={message} />
  ) : null;
}

export function MenuBanners({ menu, revalidation }: MenuBannersProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { analysisStatus, retryAnalysis } = useMenuCompletion(menu);
  return (
    <>
      <CacheAgeBanner menu={menu} revalidation={revalidation} />
      {revalidation.data?.isStored === false && <Banner tone="yellow" message={t('cache.notStored')} />}
      {analysisStatus === 'failed' && (
        <Banner
          tone="yellow"
          message={t('analysisFailed')}
          action={{ label: t('common:actions.retry'), onPress: retryAnalysis }}
        />
      )}
    </>
  );
}

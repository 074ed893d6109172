import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api/api-client';
import { ApiError } from '../../api/api-error';
import { useApiClient } from '../../api/use-api-client';
import { useLanguage } from '../../i18n/language-provider';
import type { Clock } from '../../services/app-services';
import { useServices } from '../../services/services-context';
import { useIsOnline } from '../../services/use-is-online';
import { parseJson } from '../../storage/parse-json';
import { isPaperMenuId, menuContentSchema, type CachedMenu } from './cached-menu';
import { useMenuCache, type MenuCache } from './use-menu-cache';

const REVALIDATION_INTERVAL_MS = 30_000;
const menuVersionSchema = menuContentSchema.pick({ version: true });

export type MenuRevalidation = UseQueryResult<{ isStored: boolean }>;

export function isMenuNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'menu_not_found';
}

async function storeMenu(menuCache: MenuCache, menu: CachedMenu): Promise<{ isStored: boolean }> {
  try {
    await menuCache.saveMenu(menu);
    return { isStored: true };
  } catch {
    // The stored copy is now known to be outdated. Without an ETag, the next revalidation writes again.
    menuCache.updateMenu(menu.id, (current) => ({ ...current, etag: undefined }));
    await menuCache.deleteStoredCopy(menu.id).catch(console.warn);
    return { isStored: false };
  }
}

interface RevalidationDependencies {
  apiClient: ApiClient;
  menuCache: MenuCache;
  clock: Clock;
}

async function revalidateMenu(
  menuCode: string,
  language: string,
  { apiClient, menuCache, clock }: RevalidationDependencies,
): Promise<{ isStored: boolean }> {
  const cachedMenu = await menuCache.loadMenu(menuCode);
  try {
    const response = await apiClient.sendRequest({
      path: `/menus/by-code/${encodeURIComponent(menuCode)}?language=${language}`,
      headers: cachedMenu?.etag ? { 'If-None-Match': cachedMenu.etag } : undefined,
    });
    if (response.status === 304) {
      await menuCache.markConfirmed(menuCode).catch(console.warn);
      return { isStored: true };
    }
    const content = parseJson(response.text, menuContentSchema);
    if (!content) {
      // A version distinguishes a newer server's menu from a captive portal's page.
      if (cachedMenu && parseJson(response.text, menuVersionSchema))
        await storeMenu(menuCache, { ...cachedMenu, isSuperseded: true, etag: undefined });
      throw new ApiError('malformed_response', 'The menu response does not match its schema');
    }
    const etag = response.headers.get('ETag') ?? undefined;
    return await storeMenu(menuCache, { ...content, id: menuCode, etag, confirmedAt: clock.now() });
  } catch (error) {
    if (cachedMenu && isMenuNotFoundError(error))
      await storeMenu(menuCache, { ...cachedMenu, isWithdrawn: true, etag: undefined });
    throw error;
  }
}

/** Fetches a restaurant's menu into the cache on mount, on foregrounding, on reconnection and periodically. */
export function useMenuRevalidation(menuId: string): MenuRevalidation {
  const apiClient = useApiClient();
  const menuCache = useMenuCache();
  const { clock } = useServices();
  const language = useLanguage();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['menu-revalidation', menuId, language],
    queryFn: () => revalidateMenu(menuId, language, { apiClient, menuCache, clock }),
    enabled: isOnline && !isPaperMenuId(menuId),
    refetchInterval: REVALIDATION_INTERVAL_MS,
    gcTime: 0,
  });
}

import { keepPreviousData, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useStorage } from '../../storage/app-storage';
import type { SqlConnection } from '../../storage/sql-connection';
import type { CachedMenu } from './cached-menu';
import { selectMenu, selectMenuSummaries, type MenuSummary } from './menu-table';

export const RECENT_MENUS_QUERY_KEY = ['recent-menus'];
export const RECENT_MENUS_PAGE_SIZE = 3;

export function createMenuQueryOptions(
  connection: SqlConnection,
  menuId: string,
): UseQueryOptions<CachedMenu | null> {
  return {
    queryKey: ['menu', menuId],
    queryFn: () => selectMenu(connection, menuId).catch(() => null),
    staleTime: Infinity,
  };
}

/** Reads the device's copy, and never the network. `data` is null when there is no readable copy. */
export function useCachedMenuQuery(menuId: string): UseQueryResult<CachedMenu | null> {
  return useQuery(createMenuQueryOptions(useStorage().connection, menuId));
}

/** Reads one row more than `visibleCount`, which tells the caller that further rows exist. */
export function useRecentMenusQuery(visibleCount: number): UseQueryResult<MenuSummary[]> {
  const { connection } = useStorage();
  return useQuery({
    queryKey: [...RECENT_MENUS_QUERY_KEY, visibleCount],
    queryFn: () => selectMenuSummaries(connection, visibleCount + 1),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}

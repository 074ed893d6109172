import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Clock } from '../../services/app-services';
import { useServices } from '../../services/services-context';
import { useStorage } from '../../storage/app-storage';
import type { SqlConnection } from '../../storage/sql-connection';
import type { CachedMenu } from './cached-menu';
import { createMenuQueryOptions, RECENT_MENUS_QUERY_KEY } from './menu-queries';
import { deleteMenuRow, pruneMenus, updateMenuTime, upsertMenu } from './menu-table';

/** The menus in memory and in the database. A write that rejects has still updated the copy in memory. */
export interface MenuCache {
  loadMenu(menuId: string): Promise<CachedMenu | null>;
  saveMenu(menu: CachedMenu): Promise<void>;
  /** Changes the copy in memory only. */
  updateMenu(menuId: string, transformMenu: (menu: CachedMenu) => CachedMenu): void;
  markConfirmed(menuId: string): Promise<void>;
  markOpened(menuId: string): Promise<void>;
  /** Deletes the stored row, and leaves the copy in memory. */
  deleteStoredCopy(menuId: string): Promise<void>;
  deleteMenu(menuId: string): Promise<void>;
}

function createMenuCache(connection: SqlConnection, queryClient: QueryClient, clock: Clock): MenuCache {
  function setMenuData(menuId: string, getMenu: (current: CachedMenu | null) => CachedMenu | null): void {
    const { queryKey } = createMenuQueryOptions(connection, menuId);
    queryClient.setQueryData<CachedMenu | null>(queryKey, (current) => getMenu(current ?? null));
  }

  function refreshRecentMenus(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: RECENT_MENUS_QUERY_KEY });
  }

  return {
    loadMenu: (menuId) => queryClient.fetchQuery(createMenuQueryOptions(connection, menuId)),
    updateMenu: (menuId, transformMenu) => setMenuData(menuId, (menu) => menu && transformMenu(menu)),
    async saveMenu(menu) {
      setMenuData(menu.id, () => menu);
      await upsertMenu(connection, menu, clock.now());
      await pruneMenus(connection);
      await refreshRecentMenus();
    },
    async markConfirmed(menuId) {
      const confirmedAt = clock.now();
      setMenuData(menuId, (menu) => menu && { ...menu, confirmedAt });
      await updateMenuTime(connection, menuId, 'confirmed_at', confirmedAt);
    },
    async markOpened(menuId) {
      await updateMenuTime(connection, menuId, 'opened_at', clock.now());
      await refreshRecentMenus();
    },
    async deleteStoredCopy(menuId) {
      await deleteMenuRow(connection, menuId);
      await refreshRecentMenus();
    },
    async deleteMenu(menuId) {
      setMenuData(menuId, () => null);
      await deleteMenuRow(connection, menuId);
      await pruneMenus(connection);
      await refreshRecentMenus();
    },
  };
}

export function useMenuCache(): MenuCache {
  const { connection } = useStorage();
  const { clock } = useServices();
  const queryClient = useQueryClient();
  return useMemo(() => createMenuCache(connection, queryClient, clock), [clock, connection, queryClient]);
}

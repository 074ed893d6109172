import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ApiError } from '../../api/api-error';
import { useServices } from '../../services/services-context';
import { useIsOnline } from '../../services/use-is-online';
import type { CachedMenu } from '../menu-cache/cached-menu';
import { useMenuCache } from '../menu-cache/use-menu-cache';
import type { AnalysisStatus } from '../rating/rate-dish';
import { completeMenu, listCompletionTasks } from './complete-menu';

const MAX_RETRY_COUNT = 3;
const INITIAL_RETRY_DELAY_MS = 2000;

interface MenuCompletion {
  analysisStatus: AnalysisStatus;
  retryAnalysis: () => Promise<void>;
}

function computeRetryDelayMs(failureCount: number, error: Error): number {
  const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : undefined;
  return Math.max(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, retryAfterMs ?? 0);
}

/** Asks the analysis service for what `menu` lacks, with exponential back-off. A complete menu sends nothing. */
export function useMenuCompletion(menu: CachedMenu): MenuCompletion {
  const { analysis } = useServices();
  const menuCache = useMenuCache();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isIncomplete = useMemo(() => listCompletionTasks(menu).length > 0, [menu]);
  const queryKey = ['menu-completion', menu.id, menu.version, menu.etag, menu.sourceLanguage];

  async function runCompletion({ signal }: { signal: AbortSignal }): Promise<null> {
    let hasResults = false;
    try {
      await completeMenu((await menuCache.loadMenu(menu.id)) ?? menu, {
        analysis,
        signal,
        onResult(transformMenu) {
          hasResults = true;
          // A result describes the text that was sent, so it must not reach a newer version.
          menuCache.updateMenu(menu.id, (current) =>
            current.version === menu.version ? transformMenu(current) : current,
          );
        },
      });
      return null;
    } finally {
      const completedMenu = await menuCache.loadMenu(menu.id);
      if (hasResults && completedMenu) await menuCache.saveMenu(completedMenu).catch(console.warn);
    }
  }

  const { failureCount } = useQuery({
    queryKey,
    queryFn: runCompletion,
    enabled: isIncomplete && isOnline,
    retry: MAX_RETRY_COUNT,
    retryDelay: computeRetryDelayMs,
    retryOnMount: false,
    gcTime: 0,
  });

  function getAnalysisStatus(): AnalysisStatus {
    if (!isIncomplete) return 'pending';
    if (!isOnline) return 'unavailable';
    return failureCount > 0 ? 'failed' : 'pending';
  }

  return { analysisStatus: getAnalysisStatus(), retryAnalysis: () => queryClient.resetQueries({ queryKey }) };
}

import { stampCardsSchema, type StampCard } from '@menu/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { useLanguage } from '../../i18n/language-provider';
import { useIsOnline } from '../../services/use-is-online';
import { useIsScreenActive } from '../../services/use-is-screen-active';
import { useStorage } from '../../storage/app-storage';
import { useAuthenticatedClient } from '../session/use-session';

export const CACHED_CARDS_KEY = 'stamp-cards';

/** Leaves a second for the round trip within the 2 s in which a stamp must appear. */
const POLL_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 5000;

const cachedCardsSchema = z.object({ userId: z.string(), cards: stampCardsSchema });

interface StampCardsState {
  /** The server's cards, or else the cached ones. Undefined while there are neither. */
  cards: StampCard[] | undefined;
  error: Error | null;
  refetchCards: () => unknown;
}

/** Polls the diner's cards while the calling screen is active, and caches them for offline use. */
export function useStampCards(userId: string): StampCardsState {
  const client = useAuthenticatedClient();
  const { keyValueStore } = useStorage();
  const isScreenActive = useIsScreenActive();
  const language = useLanguage();
  const isOnline = useIsOnline();

  const { data: cachedCards } = useQuery({
    queryKey: [userId, 'cached-stamp-cards'],
    async queryFn() {
      const cached = await keyValueStore.getValue(CACHED_CARDS_KEY, cachedCardsSchema);
      return cached?.userId === userId ? cached.cards : null;
    },
  });

  const {
    data: cards,
    error,
    refetch,
  } = useQuery({
    queryKey: [userId, 'stamp-cards', language],
    queryFn: ({ signal }) =>
      client.requestJson({ path: `/me/cards?language=${language}`, schema: stampCardsSchema, signal }),
    enabled: isScreenActive && isOnline,
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS),
  });

  // `cards` keeps its identity across equal responses, so only a change is written.
  useEffect(() => {
    if (cards) keyValueStore.setValue(CACHED_CARDS_KEY, { userId, cards }).catch(console.warn);
  }, [cards, keyValueStore, userId]);

  return { cards: cards ?? cachedCards ?? undefined, error: isOnline ? error : null, refetchCards: refetch };
}

import {
  draftResponseSchema,
  draftReviewSchema,
  ownedRestaurantSchema,
  type DraftResponse,
  type DraftReview,
  type OwnedRestaurant,
} from '@menu/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import type { ApiRequest, ApiResponse } from '../../api/api-client';
import { useAuthenticatedClient, useSignedInUser } from '../session/use-session';

export const DRAFT_PATH = '/owner/menu';

/** A file or a whole menu can be several megabytes, which a slow network cannot carry in the default timeout. */
export const MENU_TRANSFER_TIMEOUT_MS = 90_000;

/** The server merges an edit made on stale data, so moving between screens needs no new download. */
const STALE_TIME_MS = 30_000;

/** Owner queries are keyed `[userId, 'owner', path]`. */
export function useOwnerQueryPrefix(): QueryKey {
  return [useSignedInUser()?.id, 'owner'];
}

export function useOwnerQuery<Body>(
  path: string,
  schema: z.ZodType<Body>,
  staleTime = STALE_TIME_MS,
): UseQueryResult<Body> {
  const client = useAuthenticatedClient();
  return useQuery({
    queryKey: [...useOwnerQueryPrefix(), path],
    queryFn: ({ signal }) => client.requestJson({ path, schema, signal, timeoutMs: getTimeoutMs(path) }),
    staleTime,
  });
}

function getTimeoutMs(path: string): number | undefined {
  return path.startsWith(DRAFT_PATH) ? MENU_TRANSFER_TIMEOUT_MS : undefined;
}

export function useInvalidateOwnerQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = useOwnerQueryPrefix();
  return () => queryClient.invalidateQueries({ queryKey });
}

/** Sends a write, then refetches the owner's data. It also does so after a failure, which may be a conflict. */
export function useOwnerMutation(): UseMutationResult<ApiResponse, Error, ApiRequest> {
  const client = useAuthenticatedClient();
  const invalidateQueries = useInvalidateOwnerQueries();
  return useMutation({
    mutationFn: (request) => client.sendRequest(request),
    onSuccess: invalidateQueries,
    onError: () => void invalidateQueries(),
  });
}

export function useRestaurantQuery(): UseQueryResult<OwnedRestaurant> {
  return useOwnerQuery('/owner/restaurant', ownedRestaurantSchema);
}

export function useDraftQuery(): UseQueryResult<DraftResponse> {
  return useOwnerQuery(DRAFT_PATH, draftResponseSchema);
}

export function useReviewQuery(staleTimeMs?: number): UseQueryResult<DraftReview> {
  return useOwnerQuery('/owner/menu/review', draftReviewSchema, staleTimeMs);
}

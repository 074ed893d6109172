import { stampResultSchema, type StampEventType, type StampResult } from '@menu/contract';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../services/services-context';
import { useAuthenticatedClient, useSignedInUser } from '../session/use-session';

const PATH_BY_EVENT_TYPE = { add: '/stamps', redeem: '/stamps/redeem', undo: '/stamps/undo' };

export type StampWrite =
  | { type: 'add'; token: string; delta: number; confirmDuplicate?: boolean }
  | { type: 'redeem'; token: string }
  | { type: 'undo'; eventId: string };

/** The latest successful write, which the till shows and offers to undo. */
export interface LastEntry {
  displayName: string;
  event: { type: StampEventType; delta: number };
  result: StampResult;
}

function useLastEntryKey(): unknown[] {
  return [useSignedInUser()?.id, 'till-last-entry'];
}

export function useLastEntry(): LastEntry | null | undefined {
  return useQuery<LastEntry | null>({ queryKey: useLastEntryKey(), queryFn: skipToken }).data;
}

export function useSetLastEntry(): (entry: LastEntry | null) => void {
  const queryClient = useQueryClient();
  const queryKey = useLastEntryKey();
  return (entry) => void queryClient.setQueryData(queryKey, entry);
}

/**
 * All attempts by the calling component share one idempotency key, so it records at most one add or
 * redeem, even if staff change the amount after a lost reply.
 */
export function useStampWrite(displayName: string): UseMutationResult<StampResult, Error, StampWrite> {
  const { createUuid, playHaptic } = useServices();
  const client = useAuthenticatedClient();
  const setLastEntry = useSetLastEntry();
  const [idempotencyKey] = useState(createUuid);

  return useMutation({
    mutationFn: ({ type, ...body }: StampWrite) =>
      client.requestJson({
        method: 'POST',
        path: PATH_BY_EVENT_TYPE[type],
        headers: { 'Idempotency-Key': idempotencyKey },
        body,
        schema: stampResultSchema,
      }),
    onSuccess(result, write) {
      playHaptic('success');
      const delta = write.type === 'add' ? write.delta : 0;
      setLastEntry({ displayName, event: { type: write.type, delta }, result });
    },
  });
}

import {
  applyMenuEdit,
  draftRevisionSchema,
  menuEditSchema,
  type DraftResponse,
  type MenuEdit,
} from '@menu/contract';
import { useMutation, useMutationState, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getErrorCode } from '../../../api/get-error-code';
import { useAuthenticatedClient } from '../../session/use-session';
import { DRAFT_PATH, useOwnerQueryPrefix } from '../owner-queries';

const MUTATION_NAME = 'menu-edit';

/** Edits that cannot conflict, so the screen can show them before the server answers. */
const OPTIMISTIC_EDIT_TYPES: MenuEdit['type'][] = [
  'set_sold_out',
  'move_dish',
  'move_section',
  'set_kitchen_risk',
];

/** Sends edits in order, one at a time. */
export function useMenuEdit(): UseMutationResult<void, Error, MenuEdit> {
  const client = useAuthenticatedClient();
  const queryClient = useQueryClient();
  const queryKey = useOwnerQueryPrefix();
  const draftKey = [...queryKey, DRAFT_PATH];

  async function sendEdit(edit: MenuEdit): Promise<void> {
    const body = menuEditSchema.parse(edit);
    const { revision } = await client.requestJson({
      method: 'POST',
      path: '/owner/menu/edits',
      body,
      schema: draftRevisionSchema,
    });
    void queryClient.invalidateQueries({
      queryKey,
      predicate: (query) => String(query.queryKey.at(-1)).startsWith(`${DRAFT_PATH}/`),
    });

    await queryClient.cancelQueries({ queryKey: draftKey });
    const cached = queryClient.getQueryData<DraftResponse>(draftKey);
    // With no edit in between, applying the same function gives the server's draft without downloading it.
    if (cached?.revision === revision - 1) {
      queryClient.setQueryData(draftKey, { revision, menu: applyMenuEdit(cached.menu, body) });
    } else {
      await queryClient.invalidateQueries({ queryKey: draftKey });
    }
  }

  return useMutation({
    mutationKey: [MUTATION_NAME],
    scope: { id: MUTATION_NAME },
    mutationFn: sendEdit,
    async onError(error) {
      const refetch = queryClient.invalidateQueries({ queryKey });
      // A conflict is reported once the other edit is loaded, so that a retry is based on it.
      if (getErrorCode(error) === 'edit_conflict') await refetch;
    },
  });
}

export function usePendingOptimisticEdits(): MenuEdit[] {
  return useMutationState({
    filters: {
      mutationKey: [MUTATION_NAME],
      status: 'pending',
      predicate: ({ state }) => OPTIMISTIC_EDIT_TYPES.includes((state.variables as MenuEdit).type),
    },
    select: ({ state }) => state.variables as MenuEdit,
  });
}

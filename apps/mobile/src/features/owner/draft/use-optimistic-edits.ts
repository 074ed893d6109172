import type { MenuEdit } from '@menu/contract';
import { useCallback, useState } from 'react';
import { useMenuEdit } from './use-menu-edit';

interface OptimisticEdits {
  sendEdit(edit: MenuEdit): void;
  /** The failure of any queued edit. A mutation's own `error` reports only the last one. */
  error: Error | null;
}

/** For toggles and reordering, where the owner can press again before the server has answered. */
export function useOptimisticEdits(): OptimisticEdits {
  const { mutateAsync } = useMenuEdit();
  const [error, setError] = useState<Error | null>(null);
  const sendEdit = useCallback(
    (edit: MenuEdit) => {
      setError(null);
      mutateAsync(edit).catch(setError);
    },
    [mutateAsync],
  );
  return { sendEdit, error };
}

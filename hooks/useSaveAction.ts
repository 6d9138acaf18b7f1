import { useCallback } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { reportSaveFailure } from '@/core/errors/errorReporter';

/** Resolves to whether `write` succeeded. `operation` names it in the error log. */
export type SaveAction = (operation: string, write: () => Promise<unknown>) => Promise<boolean>;

export function useSaveAction(): SaveAction {
  const { errorReporter } = useRuntime();

  return useCallback(
    async (operation, write) => {
      try {
        await write();
        return true;
      } catch (error) {
        reportSaveFailure(errorReporter, operation, error);
        return false;
      }
    },
    [errorReporter],
  );
}

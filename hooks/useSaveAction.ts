import { useCallback } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';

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
        errorReporter.logError(operation, error);
        errorReporter.showNotice('saveFailed');
        return false;
      }
    },
    [errorReporter],
  );
}

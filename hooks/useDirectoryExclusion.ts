import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';

import { useDirectoryLabels } from './useDirectoryLabels';
import { useSaveAction } from './useSaveAction';
import { useUndoSnackbar } from './useUndoSnackbar';

/** Returns a function that excludes or includes a directory, and confirms it with Undo. */
export function useDirectoryExclusion(): (directoryPath: string, isExcluded: boolean) => void {
  const { t } = useTranslation();
  const { library } = useRuntime();
  const offerUndo = useUndoSnackbar();
  const { getDirectoryName } = useDirectoryLabels();
  const save = useSaveAction();

  const saveExclusion = (directoryPath: string, isExcluded: boolean): Promise<boolean> =>
    save('setDirectoryExcluded', () => library.setDirectoryExcluded(directoryPath, isExcluded));

  return async (directoryPath, isExcluded) => {
    if (!(await saveExclusion(directoryPath, isExcluded))) return;
    const name = getDirectoryName(directoryPath);
    offerUndo(
      t(`excludedDirectories.${isExcluded ? 'excluded' : 'included'}`, { name }),
      () => void saveExclusion(directoryPath, !isExcluded),
    );
  };
}

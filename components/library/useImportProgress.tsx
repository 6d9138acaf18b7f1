import { createStore } from 'zustand/vanilla';

import { useOverlay } from '@/contexts/OverlayContext';
import type { ImportProgressListener } from '@/services/musicImporter';

import { ImportProgressDialog } from './ImportProgressDialog';

export type ImportTask<Result> = (onProgress: ImportProgressListener) => Promise<Result>;

/** From the first progress report. The dialog of a shorter import would only flash. */
const DIALOG_DELAY_MS = 400;

/** The returned function runs an import, and shows its progress until it settles. */
export function useImportProgress(): <Result>(runImport: ImportTask<Result>) => Promise<Result> {
  const { showOverlay } = useOverlay();

  return (runImport) => {
    const progressStore = createStore(() => ({ fileName: '', fileIndex: 0, fileCount: 0 }));
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let closeDialog: (() => void) | undefined;

    const showDialog = (): void =>
      showOverlay((close) => {
        closeDialog = close;
        return <ImportProgressDialog progressStore={progressStore} onClose={close} />;
      });

    return runImport((progress) => {
      progressStore.setState(progress);
      timeoutId ??= setTimeout(showDialog, DIALOG_DELAY_MS);
    }).finally(() => {
      clearTimeout(timeoutId);
      closeDialog?.();
    });
  };
}

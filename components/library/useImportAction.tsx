import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useOverlay } from '@/contexts/OverlayContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { MusicImportResult } from '@/services/musicImporter';

import { joinDetails } from './joinDetails';
import { useImportProgress, type ImportTask } from './useImportProgress';

/** Returns null on a platform that reads music in place. */
export function useImportAction(): SheetAction | null {
  const { t } = useTranslation();
  const { services, library, errorReporter } = useRuntime();
  const { showOverlay } = useOverlay();
  const { showSnackbar } = useSnackbar();
  const runWithProgress = useImportProgress();
  const { musicImporter } = services;
  if (musicImporter === null) return null;

  function describeResult({ importedCount, skippedCount, failedCount }: MusicImportResult): string {
    const sentences = [
      t('musicImport.imported', { count: importedCount }),
      skippedCount > 0 && t('musicImport.skipped', { count: skippedCount }),
      failedCount > 0 && t('musicImport.failed', { count: failedCount }),
    ];
    return joinDetails(sentences, '\n');
  }

  async function importMusic(copyFiles: ImportTask<MusicImportResult | null>): Promise<void> {
    try {
      const result = await runWithProgress(copyFiles);
      if (result === null) return;
      showSnackbar(describeResult(result));
    } catch (error) {
      errorReporter.logError('importMusic', error);
      showSnackbar(t('musicImport.error'));
    }
    await library.scanLibrary();
  }

  const sourceActions: SheetAction[] = [
    {
      icon: 'audio-file',
      label: t('musicImport.files'),
      onPress: () => importMusic(musicImporter.importFiles),
    },
    {
      icon: 'folder',
      label: t('musicImport.folder'),
      onPress: () => importMusic(musicImporter.importDirectory),
    },
  ];
  const label = t('musicImport.title');

  return {
    icon: 'file-download',
    label,
    onPress: () =>
      showOverlay((close) => <ActionSheet title={label} actions={sourceActions} onClose={close} />),
  };
}

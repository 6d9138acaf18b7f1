import { getLastScan } from '@/database/scan/lastScan';
import type { AppLifecycle } from '@/services/appLifecycle';
import type { PermissionStatus } from '@/services/mediaIndex';

import type { Library } from './library';
import { saveDirectoryExclusion } from './scan/exclusion';
import type { ScanContext } from './scan/scanContext';
import { createScanner } from './scan/scanner';
import { createTimeSlicer, hasElapsed } from './scan/timeSlicer';

const RESCAN_INTERVAL_MS = 10 * 60 * 1000;

interface LibraryDependencies extends Omit<ScanContext, 'slicer'> {
  appLifecycle: AppLifecycle;
}

export function createLibrary({ appLifecycle, ...dependencies }: LibraryDependencies): Library {
  const { database, mediaIndex, scheduler, scanStore, errorReporter } = dependencies;
  const context: ScanContext = { ...dependencies, slicer: createTimeSlicer(scheduler) };
  const { isScanning, scanLibrary, prioritizeTracks, subscribeToRelinks } = createScanner(context);

  /**
   * Publishes the permission status, and scans if it has just been granted, if the last scan was
   * interrupted, or if that is older than RESCAN_INTERVAL_MS.
   */
  async function scanIfDue(pendingStatus: Promise<PermissionStatus>): Promise<void> {
    const permissionStatus = await pendingStatus;
    const lastScan = await getLastScan(database.session);
    if (isScanning()) return scanStore.setState({ permissionStatus });

    const wasRefused = (scanStore.getState().permissionStatus ?? 'granted') !== 'granted';
    const isOutdated =
      !lastScan?.isComplete || hasElapsed(scheduler, lastScan.scannedAtMs, RESCAN_INTERVAL_MS);
    const isDue = permissionStatus === 'granted' && (wasRefused || isOutdated);
    // One update: a granted permission with an idle scan would show "No music found" for a frame.
    scanStore.setState({
      permissionStatus,
      phase: isDue ? 'listingFiles' : 'idle',
      lastScanAtMs: lastScan?.scannedAtMs ?? null,
    });
    if (isDue) await scanLibrary();
  }

  function reportFailure(error: unknown): void {
    errorReporter.logError('scanIfDue', error);
    errorReporter.showNotice('scanFailed');
    if (isScanning()) return;
    scanStore.setState(({ permissionStatus }) => ({
      permissionStatus: permissionStatus ?? 'undetermined',
      phase: 'idle',
    }));
  }

  function refreshLibrary(): Promise<void> {
    return scanIfDue(mediaIndex.getPermissionStatus()).catch(reportFailure);
  }

  return {
    scanLibrary,
    prioritizeTracks,
    subscribeToRelinks,
    startLibrary() {
      appLifecycle.subscribe((event) => {
        if (event === 'foreground') void refreshLibrary();
      });
      return refreshLibrary();
    },
    requestPermission: () => scanIfDue(mediaIndex.requestPermission()).catch(reportFailure),
    async setDirectoryExcluded(directoryPath, isExcluded) {
      await saveDirectoryExclusion(context, directoryPath, isExcluded);
      // Scans skipped the directory while it was excluded.
      if (!isExcluded) void scanLibrary();
    },
  };
}

import { setScanComplete } from '@/database/scan/lastScan';
import { createEmitter } from '@/services/subscription';

import type { Library, TrackRelinks } from '../library';
import { checkPermission } from './permission';
import { readTags, type ScanRequests } from './readTags';
import { relinkTracks } from './relinkTracks';
import type { ScanContext } from './scanContext';
import { syncFiles } from './syncFiles';

/** About two screens of rows and what a list renders beyond them. */
const MAX_PRIORITY_TRACK_COUNT = 200;

interface Scanner extends Pick<Library, 'scanLibrary' | 'prioritizeTracks' | 'subscribeToRelinks'> {
  isScanning(): boolean;
}

/** Runs one scan at a time. A request during a scan starts it over, keeping what it has committed. */
export function createScanner(context: ScanContext): Scanner {
  const { database, scanStore, errorReporter } = context;
  const relinkEmitter = createEmitter<TrackRelinks>();
  const requests: ScanRequests = { isScanRequested: false, priorityTrackIds: [] };
  let runningScans: Promise<void> | null = null;

  async function runScan(): Promise<void> {
    if (!(await checkPermission(context))) return;

    scanStore.setState({ phase: 'listingFiles', readFileCount: 0, totalFileCount: 0 });
    scanStore.setState({ lastScanAtMs: await syncFiles(context) });
    if (!(await readTags(context, requests))) return;

    await relinkTracks(context, relinkEmitter.emit);
    await database.runTransaction([], (session) => setScanComplete(session, true));
  }

  async function runRequestedScans(): Promise<void> {
    while (requests.isScanRequested) {
      requests.isScanRequested = false;
      await runScan().catch((error: unknown) => {
        errorReporter.logError('scanLibrary', error);
        errorReporter.showNotice('scanFailed');
      });
    }
    runningScans = null;
    scanStore.setState({ phase: 'idle' });
  }

  return {
    isScanning: () => runningScans !== null,
    scanLibrary() {
      requests.isScanRequested = true;
      runningScans ??= runRequestedScans();
      return runningScans;
    },
    prioritizeTracks(trackIds) {
      requests.priorityTrackIds = trackIds
        .concat(requests.priorityTrackIds)
        .slice(0, MAX_PRIORITY_TRACK_COUNT);
    },
    subscribeToRelinks: relinkEmitter.subscribe,
  };
}

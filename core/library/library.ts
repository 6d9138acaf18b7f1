import type { TrackId } from '@/database/track';
import type { PermissionStatus } from '@/services/mediaIndex';
import type { Subscribe } from '@/services/subscription';

export interface ScanState {
  /** null until the first check has answered. */
  permissionStatus: PermissionStatus | null;
  /** `starting` lasts from launch until it is known whether a scan is due. */
  phase: 'starting' | 'idle' | 'listingFiles' | 'readingTags';
  readFileCount: number;
  totalFileCount: number;
  /** When phase one last completed. */
  lastScanAtMs: number | null;
}

export const INITIAL_SCAN_STATE: ScanState = {
  permissionStatus: null,
  phase: 'starting',
  readFileCount: 0,
  totalFileCount: 0,
  lastScanAtMs: null,
};

/** Maps the id of each moved or renamed track to its new id. */
export type TrackRelinks = ReadonlyMap<TrackId, TrackId>;

export interface Library {
  /** Checks the permission, then runs a scan that is due or continues an interrupted one. */
  startLibrary(): Promise<void>;
  /** Prompts, and scans when the permission is granted. */
  requestPermission(): Promise<void>;
  /** Resolves after both phases. Reports a failure instead of rejecting. */
  scanLibrary(): Promise<void>;
  /** Moves tracks that are on screen to the front of phase two. */
  prioritizeTracks(trackIds: readonly TrackId[]): void;
  /** Rejects when the change could not be saved. */
  setDirectoryExcluded(directoryPath: string, isExcluded: boolean): Promise<void>;
  /** Emits once the saved queue is relinked, and before the rows of the old ids are deleted. */
  subscribeToRelinks: Subscribe<TrackRelinks>;
}

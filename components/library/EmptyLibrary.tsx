import type { ReactNode } from 'react';

import { hasAvailableTracks } from '@/database/library/tracks';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useScanState } from '@/hooks/useStores';

import { NoMusicState } from './NoMusicState';
import { ScanningState } from './ScanningState';

interface EmptyLibraryProps {
  emptyState: ReactNode;
}

/** Finds out why a list is empty, and shows nothing until that is certain. */
export function EmptyLibrary({ emptyState }: EmptyLibraryProps): ReactNode {
  const phase = useScanState((state) => state.phase);
  const lastScanAtMs = useScanState((state) => state.lastScanAtMs);
  // Keyed by the scan, since a scan can end before the list has been read again.
  const hasTracks = useDatabaseQuery({
    queryKey: ['hasAvailableTracks', phase, lastScanAtMs],
    topics: ['library'],
    read: hasAvailableTracks,
  });

  if (phase === 'listingFiles' || phase === 'readingTags') return <ScanningState />;
  if (phase === 'starting' || hasTracks === undefined) return null;
  return hasTracks ? emptyState : <NoMusicState />;
}

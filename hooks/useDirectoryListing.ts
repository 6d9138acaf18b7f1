import { getDirectoryListing, type DirectoryListing } from '@/core/library/directoryListing';

import { useListQuery } from './useListQuery';
import { useSetting } from './useStores';

/** A null directoryPath is the top level. Returns null when the subtree has no available track. */
export function useDirectoryListing(
  directoryPath: string | null,
): DirectoryListing | null | undefined {
  const [sortOrder] = useSetting('directorySort');

  return useListQuery({
    queryKey: ['directoryListing', directoryPath, sortOrder],
    topics: ['library'],
    read: (session) => getDirectoryListing(session, directoryPath, sortOrder),
    getRecordIds: (listing) => ({ track: listing?.trackIds ?? [] }),
  });
}

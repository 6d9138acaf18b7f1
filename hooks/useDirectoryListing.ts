import type { SortOrder } from '@/constants/sortOrders';
import type { Runtime } from '@/contexts/RuntimeContext';
import { getDirectoryListing, type DirectoryListing } from '@/core/library/directoryListing';

import { prefetchListQuery, useListQuery, type ListQuery } from './useListQuery';
import { useSetting } from './useStores';

function createListingQuery(
  directoryPath: string | null,
  sortOrder: SortOrder<'directorySort'>,
): ListQuery<DirectoryListing | null> {
  return {
    queryKey: ['directoryListing', directoryPath, sortOrder],
    topics: ['library'],
    read: (session) => getDirectoryListing(session, directoryPath, sortOrder),
    getRecordIds: (listing) => ({ track: listing?.trackIds ?? [] }),
  };
}

/** A null directoryPath is the top level. Returns null when the subtree has no available track. */
export function useDirectoryListing(
  directoryPath: string | null,
): DirectoryListing | null | undefined {
  const [sortOrder] = useSetting('directorySort');

  return useListQuery(createListingQuery(directoryPath, sortOrder));
}

export function prefetchTopLevelListing(runtime: Runtime): Promise<void> {
  const { directorySort } = runtime.settingsStore.getState();
  return prefetchListQuery(runtime, createListingQuery(null, directorySort));
}

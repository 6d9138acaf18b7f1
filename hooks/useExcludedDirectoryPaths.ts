import { listExcludedDirectoryPaths } from '@/database/library/excludedDirectories';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useExcludedDirectoryPaths(): readonly string[] | undefined {
  return useDatabaseQuery({
    queryKey: ['excludedDirectoryPaths'],
    topics: ['library'],
    read: listExcludedDirectoryPaths,
  });
}

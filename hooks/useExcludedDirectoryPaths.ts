import { listExcludedDirectoryPaths } from '@/database/excludedDirectories';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useExcludedDirectoryPaths(): readonly string[] | undefined {
  return useDatabaseQuery({
    queryKey: ['excludedDirectoryPaths'],
    topics: ['library'],
    read: listExcludedDirectoryPaths,
  });
}

import { useMemo } from 'react';

import type { ListSection } from '@/components/list/listSection';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DirectoryListing } from '@/core/library/directoryListing';
import { getInitial } from '@/core/library/getInitial';
import { isWithinDirectory, ROOT_PATH } from '@/core/library/paths';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import { useSetting } from '@/hooks/useStores';

import { DirectoryRow } from './DirectoryRow';

export function useSubdirectorySection({
  directoryPath,
  subdirectories,
}: DirectoryListing): ListSection<string> {
  const { rowHeight } = useTheme();
  const { formatMonth } = useFormatters();
  const [sortOrder] = useSetting('directorySort');
  const currentTrack = useCurrentTrack();
  const paths = useMemo(() => subdirectories.map(({ path }) => path), [subdirectories]);
  const prefixLength = directoryPath === ROOT_PATH ? 0 : directoryPath.length + 1;

  return {
    key: 'subdirectories',
    itemKeys: paths,
    rowHeight,
    getScrollLabel: (path, index) => {
      const subdirectory = subdirectories[index];
      return subdirectory && sortOrder.field === 'dateAdded'
        ? formatMonth(subdirectory.addedAtMs)
        : getInitial(path.slice(prefixLength));
    },
    renderItem: (path, index) => {
      const subdirectory = subdirectories[index];
      return (
        subdirectory && (
          <DirectoryRow
            subdirectory={subdirectory}
            relativePath={path.slice(prefixLength)}
            containsCurrentTrack={
              currentTrack !== undefined && isWithinDirectory(currentTrack.path, path)
            }
          />
        )
      );
    },
  };
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListToolbar } from '@/components/library/ListToolbar';
import { RescanControl } from '@/components/library/RescanControl';
import { ScanProgress } from '@/components/library/ScanProgress';
import { SortButton } from '@/components/library/SortButton';
import { PlayButtons } from '@/components/tracks/PlayButtons';
import { TrackList } from '@/components/tracks/TrackList';
import type { DirectoryListing } from '@/core/library/directoryListing';
import { useScrollLabel } from '@/hooks/useScrollLabel';
import { useSetting } from '@/hooks/useStores';
import type { TrackListController } from '@/hooks/useTrackList';

import { useSubdirectorySection } from './useSubdirectorySection';

interface DirectoryContentProps {
  listing: DirectoryListing;
  trackList: TrackListController;
  /** For the top level, whose header has no space for it. */
  menuButton?: ReactNode;
}

export function DirectoryContent({
  listing,
  trackList,
  menuButton,
}: DirectoryContentProps): ReactElement {
  const { t } = useTranslation();
  const [sortOrder] = useSetting('directorySort');
  const [showsFileNames] = useSetting('showsFileNames');
  const subdirectorySection = useSubdirectorySection(listing);
  const getScrollLabel = useScrollLabel('track', sortOrder.field);
  const { directoryPath, trackIds } = listing;
  const sortsDirectoryNames = sortOrder.field === 'fileName' && trackIds.length === 0;

  return (
    <>
      <ListToolbar
        leading={<PlayButtons trackSource={{ type: 'directory', directoryPath }} isCollapsible />}
      >
        <SortButton
          settingKey="directorySort"
          fieldLabel={sortsDirectoryNames ? t('sort.fields.name') : undefined}
        />
        {menuButton}
      </ListToolbar>
      <ScanProgress />
      <TrackList
        trackList={trackList}
        appearance={{ omitsAlbum: true, showsFileName: showsFileNames }}
        leadingSections={[subdirectorySection]}
        getScrollLabel={getScrollLabel}
        resetKey={sortOrder}
        refreshControl={<RescanControl />}
      />
    </>
  );
}

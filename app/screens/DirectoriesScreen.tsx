import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectoryContent } from '@/components/directories/DirectoryContent';
import { DirectoryMenu } from '@/components/directories/DirectoryMenu';
import { LibraryGate } from '@/components/library/LibraryGate';
import { MenuButton } from '@/components/library/MenuButton';
import { TabLayout } from '@/components/navigation/TabLayout';
import { SelectionBar } from '@/components/tracks/SelectionBar';
import { ROOT_PATH } from '@/core/library/paths';
import { useDirectoryListing } from '@/hooks/useDirectoryListing';
import { useTrackList } from '@/hooks/useTrackList';

export function DirectoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const listing = useDirectoryListing(null);
  const directoryPath = listing?.directoryPath ?? ROOT_PATH;
  const trackList = useTrackList({
    origin: { type: 'directory', directoryPath },
    trackIds: listing?.trackIds,
  });

  const menuButton = (
    <MenuButton
      renderSheet={(close) => (
        <DirectoryMenu directoryPath={directoryPath} isTopLevel onClose={close} />
      )}
    />
  );

  return (
    <TabLayout
      title={t('navigation.folders')}
      header={trackList.isSelecting && <SelectionBar trackList={trackList} />}
    >
      <LibraryGate isEmpty={listing === null}>
        {listing && (
          <DirectoryContent listing={listing} trackList={trackList} menuButton={menuButton} />
        )}
      </LibraryGate>
    </TabLayout>
  );
}

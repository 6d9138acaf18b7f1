import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { Breadcrumbs } from '@/components/directories/Breadcrumbs';
import { DirectoryContent } from '@/components/directories/DirectoryContent';
import { DirectoryMenu } from '@/components/directories/DirectoryMenu';
import { SourceLayout } from '@/components/library/SourceLayout';
import { useDirectoryLabels } from '@/hooks/useDirectoryLabels';
import { useDirectoryListing } from '@/hooks/useDirectoryListing';
import { useTrackList } from '@/hooks/useTrackList';

export function DirectoryScreen({ route }: ScreenProps<'Directory'>): ReactElement {
  const { directoryPath } = route.params;
  const { getDirectoryName } = useDirectoryLabels();
  const listing = useDirectoryListing(directoryPath);
  const trackList = useTrackList({
    origin: { type: 'directory', directoryPath },
    trackIds: listing?.trackIds,
  });

  return (
    <SourceLayout
      title={getDirectoryName(directoryPath)}
      trackList={trackList}
      isUnavailable={listing === null}
      renderMenu={
        listing && ((close) => <DirectoryMenu directoryPath={directoryPath} onClose={close} />)
      }
    >
      <Breadcrumbs directoryPath={directoryPath} />
      {listing && <DirectoryContent listing={listing} trackList={trackList} />}
    </SourceLayout>
  );
}

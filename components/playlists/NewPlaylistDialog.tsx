import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackSource } from '@/core/library/trackSource';
import { createPlaylist } from '@/core/playlists/playlists';
import type { Playlist } from '@/database/schema/playlists';
import { usePlaylistDependencies } from '@/hooks/usePlaylistDependencies';
import { usePlaylists } from '@/hooks/usePlaylists';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useLoadTrackIds } from '@/hooks/useTrackIds';

import { NameDialog } from '../ui/NameDialog';

interface NewPlaylistDialogProps {
  /** Omitted: the playlist starts empty. */
  trackSource?: TrackSource;
  onCreated: (playlist: Playlist, trackCount: number) => void;
  onClose: () => void;
}

export function NewPlaylistDialog({
  trackSource,
  onCreated,
  onClose,
}: NewPlaylistDialogProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = usePlaylistDependencies();
  const playlists = usePlaylists() ?? [];
  const loadTrackIds = useLoadTrackIds();
  const save = useSaveAction();

  const submitName = (name: string): Promise<boolean> =>
    save('createPlaylist', async () => {
      const trackIds = trackSource ? await loadTrackIds(trackSource) : [];
      onCreated(await createPlaylist(dependencies, name, trackIds), trackIds.length);
    });

  return (
    <NameDialog
      title={t('playlists.new')}
      submitLabel={t('common.create')}
      existingNames={playlists.map(({ name }) => name)}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}

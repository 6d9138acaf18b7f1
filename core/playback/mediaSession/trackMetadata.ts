import { getTracks } from '@/database/library/tracks';
import type { Track } from '@/database/track';
import type { MediaSessionState } from '@/services/mediaSession';

import type { PlaybackDependencies } from '../playbackDependencies';

export type TrackMetadata = Pick<MediaSessionState, 'title' | 'artist' | 'album' | 'artworkUri'>;

export type TrackMetadataDependencies = PlaybackDependencies<
  'artworkResolver' | 'database' | 'errorReporter' | 'playbackStore'
>;

function hasSameTags(track: Track, other: Track | null): boolean {
  return (
    track.id === other?.id &&
    track.title === other.title &&
    track.modifiedAtMs === other.modifiedAtMs &&
    track.isTagReadPending === other.isTagReadPending
  );
}

/** Reports the current track's text, then its artwork, and both again when its tags are read. */
export function watchTrackMetadata(
  { artworkResolver, database, errorReporter, playbackStore }: TrackMetadataDependencies,
  onChange: (metadata: TrackMetadata) => void,
): void {
  let reportedTrack: Track | null = null;
  let artworkRequest = new AbortController();

  async function readMetadata(): Promise<void> {
    const { currentTrackId } = playbackStore.getState();
    if (currentTrackId === null) return;
    const [track] = await getTracks(database.session, [currentTrackId]);
    if (track?.id !== playbackStore.getState().currentTrackId) return;
    if (hasSameTags(track, reportedTrack)) return;

    reportedTrack = track;
    artworkRequest.abort();
    artworkRequest = new AbortController();
    const { title, artist, album } = track;
    onChange({ title, artist, album, artworkUri: null });
    const artworkUri = await artworkResolver.resolveArtworkUri(track, artworkRequest.signal);
    if (track === reportedTrack) onChange({ title, artist, album, artworkUri });
  }

  function refreshMetadata(): void {
    readMetadata().catch((error: unknown) => errorReporter.logError('watchTrackMetadata', error));
  }

  playbackStore.subscribe((state, previousState) => {
    if (state.currentTrackId !== previousState.currentTrackId) refreshMetadata();
  });
  database.subscribe((topics) => {
    if (topics.includes('library')) refreshMetadata();
  });
}

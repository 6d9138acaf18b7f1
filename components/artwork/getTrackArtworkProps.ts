import type { Track, TrackId } from '@/database/track';

/** The tracks of an album share one placeholder tint. */
export function getTrackArtworkProps({ id, album, title }: Track): {
  trackId: TrackId;
  name: string;
} {
  return { trackId: id, name: album ?? title };
}

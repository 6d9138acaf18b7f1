import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { BackdropContext } from '@/contexts/BackdropContext';
import { useArtworkUri } from '@/hooks/useArtworkUri';
import { useNowPlaying } from '@/hooks/useNowPlaying';

export function BackdropProvider({ children }: PropsWithChildren): ReactElement {
  const nowPlaying = useNowPlaying();
  const artworkUri = useArtworkUri(nowPlaying?.type === 'track' ? nowPlaying.track.id : null);
  // The previous artwork stays while the next loads, so that the gradient does not flash between.
  const [shownUri, setShownUri] = useState<string | null>(null);
  if (artworkUri !== undefined && artworkUri !== shownUri) setShownUri(artworkUri);

  return <BackdropContext value={shownUri}>{children}</BackdropContext>;
}

import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { BackdropContext } from '@/contexts/BackdropContext';
import { useArtworkUri } from '@/hooks/useArtworkUri';
import { usePlaybackState } from '@/hooks/useStores';

export function BackdropProvider({ children }: PropsWithChildren): ReactElement {
  const trackId = usePlaybackState(({ radio, currentTrackId }) =>
    radio.status === 'idle' || radio.isFallbackActive ? currentTrackId : null,
  );
  const artworkUri = useArtworkUri(trackId);
  // The previous artwork stays while the next loads, so that the gradient does not flash between.
  const [shownUri, setShownUri] = useState<string | null>(null);
  if (artworkUri !== undefined && artworkUri !== shownUri) setShownUri(artworkUri);

  return <BackdropContext value={shownUri}>{children}</BackdropContext>;
}

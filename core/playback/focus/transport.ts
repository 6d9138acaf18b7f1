import type { PlaybackDependencies } from '../playbackDependencies';

/** `interrupted`: paused by a transient focus loss, until the focus returns. */
type TransportStatus = 'paused' | 'requestingFocus' | 'playing' | 'interrupted';

/** Decides whether any source may play, from the listener's commands and the audio focus. */
export interface Transport {
  getStatus(): TransportStatus;
  requestPlay(): void;
  requestPause(): void;
}

export function createTransport(
  { audioFocus, errorReporter }: PlaybackDependencies<'audioFocus' | 'errorReporter'>,
  onChange: () => void,
): Transport {
  let status: TransportStatus = 'paused';
  let pendingRequest: Promise<boolean> | null = null;

  function setStatus(newStatus: TransportStatus): void {
    pendingRequest = null;
    status = newStatus;
    onChange();
  }

  function requestPause(): void {
    if (status === 'paused') return;
    setStatus('paused');
    audioFocus.abandonFocus();
  }

  function requestPlay(): void {
    if (status === 'playing' || status === 'requestingFocus') return;
    const previousStatus = status;
    setStatus('requestingFocus');

    const request = audioFocus.requestFocus().catch((error: unknown) => {
      errorReporter.logError('requestFocus', error);
      return false;
    });
    pendingRequest = request;
    void request.then((isGranted) => {
      if (request === pendingRequest) setStatus(isGranted ? 'playing' : previousStatus);
      else if (isGranted && status === 'paused') audioFocus.abandonFocus();
    });
  }

  audioFocus.subscribe((event) => {
    if (event === 'permanentLoss' || event === 'outputDisconnected') requestPause();
    else if (event === 'transientLoss' && status !== 'paused') setStatus('interrupted');
    else if (event === 'gain' && status === 'interrupted') setStatus('playing');
  });

  return { getStatus: () => status, requestPlay, requestPause };
}

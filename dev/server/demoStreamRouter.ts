import { Router } from 'express';

import { createLiveStream, type LiveStream, type StreamAudio } from './liveStream';
import { ROUTES } from './protocol';

/** `loadAudio` runs at the first request, since most sessions never play the station. */
export function createDemoStreamRouter(loadAudio: () => Promise<StreamAudio>): Router {
  let liveStream: Promise<LiveStream> | undefined;

  return Router().get(ROUTES.demoStream, async (request, response) => {
    liveStream ??= loadAudio().then(createLiveStream);
    const { handleRequest } = await liveStream;
    if (!response.destroyed) handleRequest(request, response);
  });
}

import { Writable } from 'node:stream';

import { Router } from 'express';
import { z } from 'zod';

import type { HardwareStore } from './hardware';
import { sendStreamHeaders } from './liveStream';
import { ROUTES, UPSTREAM_STATUS_HEADER } from './protocol';

export type FetchStream = (url: string, options: { signal: AbortSignal }) => Promise<Response>;

const streamUrlSchema = z.url({ protocol: /^https?$/ });

/**
 * Stands in for the phone's network. A browser can neither probe nor equalize a station that sends
 * no CORS header, so every stream passes through this origin, where airplane mode also cuts it.
 */
export function createStreamRelayRouter(
  hardwareStore: HardwareStore,
  fetchStream: FetchStream,
): Router {
  return Router().get(ROUTES.streamRelay, async (request, response) => {
    const url = streamUrlSchema.parse(request.query.url);
    // A station's response must never run as a page of this origin.
    response.set({ 'Content-Security-Policy': 'sandbox', 'Cache-Control': 'no-store' });
    if (hardwareStore.getState().isAirplaneModeOn) return void response.end();

    const abortController = new AbortController();
    const unsubscribe = hardwareStore.subscribe(({ isAirplaneModeOn }) => {
      if (isAirplaneModeOn) abortController.abort();
    });
    response.on('close', () => {
      unsubscribe();
      abortController.abort();
    });

    async function relayResponse(): Promise<void> {
      const upstream = await fetchStream(url, { signal: abortController.signal });
      response.set(UPSTREAM_STATUS_HEADER, String(upstream.status));
      sendStreamHeaders(response, upstream.headers.get('Content-Type') ?? 'audio/mpeg');
      await upstream.body?.pipeTo(Writable.toWeb(response), { preventAbort: true });
    }

    // A failure reaches the browser as the absent status header, or as the end of the body.
    await Promise.allSettled([relayResponse()]);
    response.end();
  });
}

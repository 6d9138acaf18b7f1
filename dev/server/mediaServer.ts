import type { Socket } from 'node:net';

import express, { type ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { createDemoStreamRouter } from './demoStreamRouter';
import type { Frontend } from './frontend';
import { createHardwareRouter, createHardwareStore, type StorageDirectories } from './hardware';
import { createImportRouter } from './importRouter';
import type { StreamAudio } from './liveStream';
import { startLoopbackServer, type LoopbackServer } from './loopbackServer';
import { isFromDevOrigin, requireDevOrigin } from './originGuard';
import { createStorageRouter } from './storageRouter';
import { createStreamRelayRouter, type FetchStream } from './streamRelayRouter';

interface MediaServerOptions extends StorageDirectories {
  /** Defaults to a free port. */
  port?: number;
  frontend: Frontend;
  fetchStream: FetchStream;
  loadDemoStreamAudio: () => Promise<StreamAudio>;
}

/** Express would print a stack trace for a client's error too, such as an unsatisfiable range. */
const handleClientError: ErrorRequestHandler = (
  error: Error & { status?: number },
  _request,
  response,
  next,
) => {
  if (error instanceof z.ZodError) response.status(400).type('text').send(z.prettifyError(error));
  else if (error.status !== undefined && error.status < 500) response.sendStatus(error.status);
  else next(error);
};

/** Serves the app and its audio from one origin, which Web Audio requires without CORS. */
export async function startMediaServer(options: MediaServerOptions): Promise<LoopbackServer> {
  const { frontend } = options;
  const hardwareStore = createHardwareStore(options.musicDirectory);
  const application = express()
    .disable('etag')
    .use(requireDevOrigin)
    .use(createHardwareRouter(hardwareStore, options))
    .use(createStorageRouter(hardwareStore))
    .use(createImportRouter(hardwareStore))
    .use(createStreamRelayRouter(hardwareStore, options.fetchStream))
    .use(createDemoStreamRouter(options.loadDemoStreamAudio))
    .use(frontend.handleRequest)
    .use(handleClientError);

  const server = await startLoopbackServer(application, options.port);
  server.httpServer.on('upgrade', (request, socket: Socket, head) => {
    if (isFromDevOrigin(request)) frontend.handleUpgrade(request, socket, head);
    else socket.destroy();
  });
  return server;
}

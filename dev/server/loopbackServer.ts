import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  httpServer: Server;
  port: number;
  /** The origin, without a trailing slash. */
  url: string;
  /** Also ends open connections. */
  close(): Promise<void>;
}

/** Port 0 selects a free port. Rejects with the error of `listen`, such as EADDRINUSE. */
export async function startLoopbackServer(
  handleRequest: RequestListener,
  requestedPort = 0,
): Promise<LoopbackServer> {
  const httpServer = createServer(handleRequest).listen(requestedPort, '127.0.0.1');
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;

  return {
    httpServer,
    port,
    url: `http://localhost:${port}`,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

/** For a child process that takes its port as an argument. */
export async function findFreePort(): Promise<number> {
  const server = await startLoopbackServer((_request, response) => response.end());
  await server.close();
  return server.port;
}

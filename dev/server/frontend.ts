import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';

import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

/** Serves the app's page, scripts and assets. */
export interface Frontend {
  handleRequest: RequestHandler;
  handleUpgrade(request: IncomingMessage, socket: Socket, head: Buffer): void;
}

export function createExportFrontend(exportDirectory: string): Frontend {
  return {
    handleRequest: express.static(exportDirectory),
    handleUpgrade: (_request, socket) => void socket.destroy(),
  };
}

/** The WebSocket upgrades carry Fast Refresh. */
export function createMetroFrontend(metroUrl: string): Frontend {
  const proxy = createProxyMiddleware({ target: metroUrl });
  return { handleRequest: proxy, handleUpgrade: proxy.upgrade };
}

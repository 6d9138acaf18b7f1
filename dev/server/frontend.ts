import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

/** Serves the app's page, scripts and assets. */
export interface Frontend {
  handleRequest: RequestHandler;
  handleUpgrade(request: IncomingMessage, socket: Socket, head: Buffer): void;
}

const CONTENT_HASH_PATTERN = /[0-9a-f]{32}\.\w+$/;

/** A phone reads its scripts and fonts from the installed app, so a launch revalidates none. */
function setCacheHeader(response: ServerResponse, filePath: string): void {
  if (CONTENT_HASH_PATTERN.test(filePath))
    response.setHeader('Cache-Control', 'max-age=31536000, immutable');
}

export function createExportFrontend(exportDirectory: string): Frontend {
  return {
    handleRequest: express.static(exportDirectory, { setHeaders: setCacheHeader }),
    handleUpgrade: (_request, socket) => void socket.destroy(),
  };
}

/** The WebSocket upgrades carry Fast Refresh. */
export function createMetroFrontend(metroUrl: string): Frontend {
  const proxy = createProxyMiddleware({ target: metroUrl });
  return { handleRequest: proxy, handleUpgrade: proxy.upgrade };
}

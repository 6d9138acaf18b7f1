import type { IncomingMessage } from 'node:http';

import type { RequestHandler } from 'express';

const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;

export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(host);
}

/** The Host check stops DNS rebinding, and the Origin check stops scripts of other pages. */
export function isFromDevOrigin({ headers: { host = '', origin } }: IncomingMessage): boolean {
  return isLoopbackHost(host) && (origin === undefined || origin === `http://${host}`);
}

/** An `<audio>` or `<iframe>` of another page sends no Origin. A link to the app is permitted. */
function isForeignEmbedding({ headers, url }: IncomingMessage): boolean {
  const isForeign = ['cross-site', 'same-site'].includes(String(headers['sec-fetch-site']));
  return isForeign && !(headers['sec-fetch-dest'] === 'document' && url === '/');
}

export const requireDevOrigin: RequestHandler = (request, response, next) => {
  if (isFromDevOrigin(request) && !isForeignEmbedding(request)) next();
  else response.status(403).type('text').send('This server answers its own origin only.');
};

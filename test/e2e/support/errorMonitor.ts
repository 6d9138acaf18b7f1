import type { BrowserContext, ConsoleMessage } from '@playwright/test';

import { isLoopbackHost } from '@/dev/server/originGuard';
import { ROUTES } from '@/dev/server/protocol';
import type { FetchStream } from '@/dev/server/streamRelayRouter';

/** Chromium logs the 404 by which the media server reports a deleted file, as a phone would not. */
function isMissingFileMessage(message: ConsoleMessage) {
  return message.location().url.includes(`${ROUTES.file}?`) && message.text().includes('404');
}

/** Collects console errors, uncaught errors and requests that leave loopback. */
export class ErrorMonitor {
  private readonly errors: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  watchContext(context: BrowserContext) {
    context.on('console', (message) => {
      if (message.type() !== 'error' || isMissingFileMessage(message)) return;
      this.errors.push(`Console error: ${message.text()} (${message.location().url})`);
    });
    context.on('weberror', (webError) => {
      const error = webError.error();
      this.errors.push(`Uncaught error: ${error.stack || error.message}`);
    });
    context.on('request', (request) => this.checkUrl(request.url()));
  }

  /** The stream relay's `fetch`, which refuses every host but loopback. */
  readonly fetchStream: FetchStream = async (url, options) => {
    if (!this.checkUrl(url)) throw new Error(`fetchStream refused: url=${url}`);
    return fetch(url, options);
  };

  /** For a test that causes an error on purpose. */
  allowError(pattern: RegExp) {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedErrors() {
    return this.errors.filter(
      (error) => !this.allowedPatterns.some((pattern) => pattern.test(error)),
    );
  }

  private checkUrl(url: string) {
    // blob: and data: URLs have no host.
    const { host } = new URL(url);
    const isLocal = host === '' || isLoopbackHost(host);
    if (!isLocal) this.errors.push(`Request left loopback: ${url}`);
    return isLocal;
  }
}

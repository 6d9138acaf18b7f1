import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { MAX_STREAM_PLAYLIST_BYTES } from '@/constants/limits';
import { startLoopbackServer } from '@/dev/server/loopbackServer';
import { startFakeStream } from '@/test/support/fakeStream';

import { createStreamProbe } from './streamProbe';

let stream;
const probeUrl = (url, signal = new AbortController().signal) =>
  createStreamProbe(fetch).probeUrl(url, signal);

beforeEach(async () => {
  stream = await startFakeStream();
});
afterEach(() => stream.close());

test('succeeds on an endless stream that refuses HEAD, and closes its connection', async () => {
  expect(await probeUrl(stream.url)).toEqual({ type: 'stream' });
  await vi.waitFor(() => expect(stream.getConnectionCount()).toBe(0), { timeout: 20_000 });
});

test('an HTTP error is a refusal', async () => {
  stream.setRefusal(404);
  expect(await probeUrl(stream.url)).toEqual({ type: 'refused', reason: 'status=404' });
});

test.each([
  ['/listen', 'audio/x-scpls', 'playlist'],
  ['/listen', 'audio/x-mpegURL; charset=utf-8', 'playlist'],
  ['/listen.PLS?sid=1', 'text/plain', 'playlist'],
  ['/listen?file=a.m3u', 'audio/mpeg', 'stream'],
  ['/listen.m3u8', 'application/vnd.apple.mpegurl', 'stream'],
])('%s served as %s is a %s', async (path, contentType, expectedType) => {
  const result = await probeUrl(stream.addDocument(path, contentType, 'Title1=Café'));
  expect(result).toEqual({
    type: expectedType,
    text: expectedType === 'playlist' ? 'Title1=Café' : undefined,
  });
});

test.each([
  [MAX_STREAM_PLAYLIST_BYTES, 'playlist'],
  [MAX_STREAM_PLAYLIST_BYTES + 1, 'refused'],
])('a playlist of %i bytes gives %s', async (byteCount, expectedType) => {
  const url = stream.addDocument('/list.m3u', 'audio/x-mpegurl', '#'.repeat(byteCount));
  expect((await probeUrl(url)).type).toBe(expectedType);
});

test.each([
  ['a reset connection', (request) => request.destroy()],
  ['an aborted request', (_, abortController) => abortController.abort()],
])('%s is unreachable', async (_, breakRequest) => {
  const abortController = new AbortController();
  const server = await startLoopbackServer((request) => breakRequest(request, abortController));
  expect(await probeUrl(server.url, abortController.signal)).toEqual({ type: 'unreachable' });
  await server.close();
});

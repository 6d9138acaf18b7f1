import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createExportFrontend } from './frontend';
import type { LoopbackServer } from './loopbackServer';
import { startMediaServer } from './mediaServer';
import {
  getPathUrl,
  getRelayUrl,
  ROUTES,
  UNREADABLE_FILE_SIZE,
  UPSTREAM_STATUS_HEADER,
} from './protocol';
import { decodeFileEdges } from '../browser/fileEdges';
import { createJsonRequest } from '../browser/serverRequests';

let baseDirectory: string;
let server: LoopbackServer;

function writeFile(path: string, content: string | Buffer) {
  mkdirSync(dirname(join(baseDirectory, path)), { recursive: true });
  writeFileSync(join(baseDirectory, path), content);
}

const fetchRoute = (url: string, options?: RequestInit) => fetch(server.url + url, options);
const fetchFile = (path: string, options?: RequestInit) =>
  fetchRoute(getPathUrl(ROUTES.file, path), options);
const uploadFile = (path: string, body: string) => fetchFile(path, { method: 'PUT', body });
const changeHardware = (change: object) =>
  fetchRoute(ROUTES.hardware, createJsonRequest('PATCH', change));

async function listPaths() {
  const files: { path: string }[] = await (await fetchRoute(ROUTES.audioFiles)).json();
  return files.map(({ path }) => path);
}

async function fetchEdges(paths: string[]) {
  const response = await fetchRoute(ROUTES.fileEdges, createJsonRequest('POST', paths));
  return decodeFileEdges(await response.arrayBuffer());
}

/** `fetch` does not permit setting Host. */
async function getStatusCode(url: string, headers: Record<string, string | undefined>) {
  const [response] = await once(get(server.url + url, { headers }), 'response');
  return response.resume().statusCode;
}

beforeEach(async () => {
  baseDirectory = mkdtempSync(join(tmpdir(), 'trackfold-server-'));
  writeFile('music/Rock/a.mp3', '0123456789');
  writeFile('music-private/secret.mp3', 'secret');
  writeFile('music-private/cover.png', 'secret');
  writeFile('export/index.html', '<title>Trackfold</title>');
  server = await startMediaServer({
    musicDirectory: join(baseDirectory, 'music'),
    documentsDirectory: join(baseDirectory, 'documents'),
    frontend: createExportFrontend(join(baseDirectory, 'export')),
    fetchStream: fetch,
    loadDemoStreamAudio: async () => ({ bytes: Buffer.from('ab'), durationMs: 1000 }),
  });
  return async () => {
    await server.close();
    rmSync(baseDirectory, { recursive: true });
  };
});

describe('files', () => {
  test('serves a byte range, and refuses one past the end', async () => {
    const response = await fetchFile('internal/Rock/a.mp3', { headers: { Range: 'bytes=2-4' } });
    const pastEnd = await fetchFile('internal/Rock/a.mp3', { headers: { Range: 'bytes=10-' } });

    expect([response.status, await response.text()]).toEqual([206, '234']);
    expect(pastEnd.status).toBe(416);
  });

  test("serves an empty file to a player's first range request", async () => {
    writeFile('music/empty.mp3', '');
    const response = await fetchFile('internal/empty.mp3', { headers: { Range: 'bytes=0-' } });

    expect([response.status, await response.text()]).toEqual([200, '']);
  });

  test.each([
    '#1?',
    '100%',
    'a%20b',
    '[x] & \'y\' "z"',
    'a+b',
    '🎸',
    'Cafe\u0301',
    '.hidden/..a',
    'a\\b',
    'a\nb',
  ])('lists and serves the name %j', async (name) => {
    writeFile(`music/${name}.mp3`, name);

    expect(await listPaths()).toContain(`internal/${name}.mp3`);
    expect(await (await fetchFile(`internal/${name}.mp3`)).text()).toBe(name);
  });

  test('returns the head and the tail of several files in one response', async () => {
    const content = randomBytes(1_000_000);
    writeFile('music/large.mp3', content);
    writeFile('music/empty.mp3', '');

    const names = ['large', 'absent', 'empty', 'Rock/a'];
    const [large, ...others] = await fetchEdges(names.map((name) => `internal/${name}.mp3`));

    expect(large.sizeBytes).toBe(content.length);
    expect(content.lastIndexOf(large.head)).toBe(0);
    expect(content.indexOf(large.tail)).toBe(content.length - large.tail.length);
    expect(others.map(({ sizeBytes, head }) => [sizeBytes, Buffer.from(head).toString()])).toEqual([
      [UNREADABLE_FILE_SIZE, ''],
      [0, ''],
      [10, '0123456789'],
    ]);
  });

  test('lists and serves nothing while the storage is removed', async () => {
    await changeHardware({ isStorageRemoved: true });
    expect(await listPaths()).toEqual([]);
    expect((await fetchFile('internal/Rock/a.mp3')).status).toBe(404);

    await changeHardware({ isStorageRemoved: false });
    expect(await listPaths()).toEqual(['internal/Rock/a.mp3']);
  });
});

describe('tree boundary', () => {
  beforeEach(() => {
    writeFile('music/notes.txt', 'private');
    mkdirSync(join(baseDirectory, 'music/directory.mp3'));
    symlinkSync('../music-private', join(baseDirectory, 'music/linked'));
    symlinkSync('../music-private/secret.mp3', join(baseDirectory, 'music/linked.mp3'));
    symlinkSync('notes.txt', join(baseDirectory, 'music/notes.mp3'));
  });

  test.each([
    'internal/../music-private/secret.mp3',
    'internal/%2e%2e/music-private/secret.mp3',
    'internal-private/secret.mp3',
    '../music-private/secret.mp3',
    'internal/linked/secret.mp3',
    'internal/linked.mp3',
    'internal/notes.txt',
    'internal/notes.mp3',
    'internal/notes.txt\0.mp3',
    'internal/directory.mp3',
    '',
  ])('refuses the path %j', async (path) => {
    expect((await fetchFile(path)).status).toBe(404);
    expect(await fetchEdges([path])).toMatchObject([{ sizeBytes: UNREADABLE_FILE_SIZE }]);
  });

  test('refuses an absolute path', async () => {
    expect((await fetchFile(join(baseDirectory, 'music-private/secret.mp3'))).status).toBe(404);
  });

  test('discloses no name behind a symbolic link', async () => {
    vi.spyOn(console, 'warn').mockReturnValueOnce();
    expect(await listPaths()).toEqual(['internal/Rock/a.mp3']);
    expect(await (await fetchRoute(getPathUrl(ROUTES.cover, 'internal/linked'))).json()).toBeNull();
  });

  test('refuses a request that sets rootDirectory, or has no single path', async () => {
    expect((await changeHardware({ rootDirectory: baseDirectory })).status).toBe(400);
    expect((await fetchRoute(`${ROUTES.file}?path=a&path=b`)).status).toBe(400);
  });
});

describe('origin', () => {
  test('listens on loopback only', () => {
    expect(server.httpServer.address()).toMatchObject({ address: '127.0.0.1' });
  });

  test.each([
    { Host: 'foreign.test' },
    { Host: 'localhost.foreign.test' },
    { Origin: 'http://foreign.test' },
    { Origin: 'http://localhost:1' },
    { Origin: 'null' },
    { 'Sec-Fetch-Site': 'cross-site', 'Sec-Fetch-Dest': 'audio' },
    { 'Sec-Fetch-Site': 'same-site', 'Sec-Fetch-Dest': 'iframe' },
  ])('refuses the headers %j', async (headers) => {
    for (const url of ['/', ...Object.values(ROUTES)]) {
      expect(await getStatusCode(url, headers)).toBe(403);
    }
  });

  test('permits a link from another site to the app, and to nothing else', async () => {
    const headers = { 'Sec-Fetch-Site': 'cross-site', 'Sec-Fetch-Dest': 'document' };

    expect(await getStatusCode('/', headers)).toBe(200);
    expect(await getStatusCode(ROUTES.audioFiles, headers)).toBe(403);
  });
});

describe('import', () => {
  test('never writes to the music directory', async () => {
    expect((await uploadFile('internal/new.mp3', 'new')).status).toBe(403);
    expect(await listPaths()).toEqual(['internal/Rock/a.mp3']);
  });

  test('copies only new media files, and only into the Documents directory', async () => {
    await changeHardware({ platform: 'ios' });

    expect(await (await uploadFile('internal/Jazz/b.mp3', 'first')).json()).toBe(true);
    expect(await (await uploadFile('internal/Jazz/b.mp3', 'second')).json()).toBe(false);
    expect(await (await uploadFile('internal/page.html', '')).json()).toBe(false);
    expect((await uploadFile('internal/../music/c.mp3', '')).status).toBe(403);
    expect(await (await fetchFile('internal/Jazz/b.mp3')).text()).toBe('first');
    expect(readdirSync(join(baseDirectory, 'documents'))).toEqual(['Jazz']);
  });
});

describe('stream relay', () => {
  const fetchRelayed = (url: string) => fetchRoute(getRelayUrl(server.url + url));

  test("reports the station's status in a header", async () => {
    expect((await fetchRelayed('/absent')).headers.get(UPSTREAM_STATUS_HEADER)).toBe('404');
  });

  test('ends the open stream and connects no other in airplane mode', async () => {
    const response = await fetchRelayed(ROUTES.demoStream);
    const reader = response.body!.pipeThrough(new TextDecoderStream()).getReader();
    expect((await reader.read()).value).toMatch(/^ab/);

    await changeHardware({ isAirplaneModeOn: true });

    await expect.poll(async () => (await reader.read()).done, { timeout: 20_000 }).toBe(true);
    expect((await fetchRelayed(ROUTES.demoStream)).headers.has(UPSTREAM_STATUS_HEADER)).toBe(false);
  });

  test('refuses a scheme other than http and https', async () => {
    expect((await fetchRoute(getRelayUrl('data:text/html,page'))).status).toBe(400);
  });
});

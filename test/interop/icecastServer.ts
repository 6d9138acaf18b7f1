import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { findFreePort } from '@/dev/server/loopbackServer';

export const ICECAST_TONE_HZ = 2000;

/** Loopback only, with no public directory. Icecast refuses to keep running as root. */
function createConfiguration(port, password) {
  const changeOwner = '<changeowner><user>nobody</user><group>nogroup</group></changeowner>';
  return `<icecast>
    <hostname>127.0.0.1</hostname>
    <listen-socket><port>${port}</port><bind-address>127.0.0.1</bind-address></listen-socket>
    <authentication><source-password>${password}</source-password></authentication>
    <fileserve>0</fileserve>
    <logging><accesslog>-</accesslog><errorlog>-</errorlog><loglevel>1</loglevel></logging>
    <security>${process.getuid() === 0 ? changeOwner : ''}</security>
  </icecast>`;
}

async function getHttpStatus(url) {
  const response = await fetch(url).catch(() => null);
  await response?.body.cancel();
  return response?.status ?? null;
}

/** Debian's `icecast2`, fed an MP3 tone in real time by `ffmpeg`. It restarts on the same port. */
export async function createIcecastServer(temporaryDirectory) {
  const port = await findFreePort();
  const password = randomUUID();
  const url = `http://127.0.0.1:${port}/live`;
  const configurationPath = join(temporaryDirectory, 'icecast.xml');
  await writeFile(configurationPath, createConfiguration(port, password));
  const processes = [];

  async function startProcess(command, commandArguments) {
    const child = spawn(command, commandArguments, { stdio: 'ignore' });
    await once(child, 'spawn');
    processes.push({ child, exit: once(child, 'exit') });
  }

  return {
    url,
    /** Until startSource, the mount answers 404. */
    async startServer() {
      await startProcess('icecast2', ['-c', configurationPath]);
      await expect.poll(() => getHttpStatus(url)).toBe(404);
    },
    async startSource() {
      const input = ['-re', '-f', 'lavfi', '-i', `sine=frequency=${ICECAST_TONE_HZ}`];
      const output = ['-b:a', '128k', '-content_type', 'audio/mpeg', '-f', 'mp3'];
      await startProcess('ffmpeg', [
        ...input,
        ...output,
        `icecast://source:${password}@127.0.0.1:${port}/live`,
      ]);
      await expect.poll(() => getHttpStatus(url)).toBe(200);
    },
    async stopServer() {
      for (const { child, exit } of processes.splice(0)) {
        child.kill('SIGKILL');
        await exit;
      }
    },
  };
}

import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { Router } from 'express';
import { z } from 'zod';

import type { HardwareStore } from './hardware';
import { isMediaFileName, joinLibraryPath } from './libraryPaths';
import { ROUTES } from './protocol';

/** Copies an upload into the Documents directory, and answers whether it did. Never overwrites. */
export function createImportRouter(hardwareStore: HardwareStore): Router {
  return Router().put(ROUTES.file, async (request, response) => {
    const { platform, rootDirectory } = hardwareStore.getState();
    const filePath = joinLibraryPath(rootDirectory, z.string().parse(request.query.path));
    if (platform !== 'ios' || filePath === null) return void response.sendStatus(403);
    if (!isMediaFileName(basename(filePath)) || existsSync(filePath)) {
      return void response.json(false);
    }

    const temporaryPath = join(rootDirectory, randomUUID());
    try {
      await mkdir(dirname(filePath), { recursive: true });
      await pipeline(request, createWriteStream(temporaryPath));
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
    response.json(true);
  });
}

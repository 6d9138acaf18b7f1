import { statSync } from 'node:fs';

import { json, Router } from 'express';
import { z } from 'zod';

import { encodeFileEdges } from './fileEdges';
import type { HardwareStore } from './hardware';
import { resolveLibraryPath, resolveMediaFile } from './libraryPaths';
import { MAX_FILE_EDGES_PATH_COUNT, ROUTES } from './protocol';
import { createNodeMediaIndex, findCoverInDirectory } from '../node/mediaIndex';

const pathSchema = z.string();
const pathsSchema = z.array(pathSchema).max(MAX_FILE_EDGES_PATH_COUNT);

/** Stands in for the media index and the file system. Removed storage holds no file. */
export function createStorageRouter(hardwareStore: HardwareStore): Router {
  function getMountedDirectory(): string | null {
    const { rootDirectory, isStorageRemoved } = hardwareStore.getState();
    return isStorageRemoved ? null : rootDirectory;
  }

  function findMediaFile(path: string): string | null {
    const rootDirectory = getMountedDirectory();
    return rootDirectory && resolveMediaFile(rootDirectory, path);
  }

  return Router()
    .get(ROUTES.audioFiles, async (_request, response) => {
      const rootDirectory = getMountedDirectory();
      response.json(
        rootDirectory ? await createNodeMediaIndex(rootDirectory).listAudioFiles() : [],
      );
    })
    .get(ROUTES.cover, (request, response) => {
      const rootDirectory = getMountedDirectory();
      const path = pathSchema.parse(request.query.path);
      const directory = rootDirectory && resolveLibraryPath(rootDirectory, path);
      response.json(directory && findCoverInDirectory(directory));
    })
    .get(ROUTES.file, (request, response) => {
      const filePath = findMediaFile(pathSchema.parse(request.query.path));
      if (filePath === null) return void response.sendStatus(404);
      response.sendFile(filePath, {
        // An empty file satisfies no range, but a phone opens it without an error.
        acceptRanges: statSync(filePath).size > 0,
        dotfiles: 'allow',
        headers: { 'Cache-Control': 'no-store' },
      });
    })
    .post(ROUTES.fileEdges, json({ limit: '1mb' }), (request, response) => {
      const records = pathsSchema.parse(request.body).map(findMediaFile).map(encodeFileEdges);
      response.type('bin').end(Buffer.concat(records));
    });
}

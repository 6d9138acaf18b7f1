import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY } from './commands';

export const MODULE_PATH = 'modules/system-bridge';

export function readProjectFile(path) {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

function listSourcePaths(directoryPath, extension) {
  return readdirSync(join(PROJECT_DIRECTORY, directoryPath), { recursive: true })
    .filter((path) => path.endsWith(extension))
    .map((path) => join(directoryPath, path));
}

export const SOURCE_PATHS = {
  kotlin: listSourcePaths(`${MODULE_PATH}/android/src`, '.kt'),
  swift: listSourcePaths(`${MODULE_PATH}/ios`, '.swift'),
};

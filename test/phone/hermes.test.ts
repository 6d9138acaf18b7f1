import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { transformSync } from '@babel/core';
import { beforeAll, describe, expect, test } from 'vitest';

import { buildSampleFile, SAMPLE_CONTENT, SAMPLE_EXTENSIONS } from '@/test/support/sampleFiles';

import {
  createTemporaryDirectory,
  HAS_HERMES_BINARIES,
  PROJECT_DIRECTORY,
  runExecutable,
  runPackageBinary,
} from './support/commands';
import { runCoreScenario } from './support/coreScenario';

const BINARY_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_PATH = `${PROJECT_DIRECTORY}/node_modules/hermes-engine-cli/${BINARY_DIRECTORY}/hermes`;

const outputDirectory = createTemporaryDirectory();
let hermesResult;
let nodeResult;

async function createScript() {
  const bundlePath = join(outputDirectory, 'bundle.js');
  await runPackageBinary('expo', [
    'export:embed',
    ...['--entry-file', join(import.meta.dirname, 'support/hermesEntry.ts')],
    ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath],
  ]);
  // The newest Hermes VM on npm predates the class syntax that Metro leaves in a bundle.
  const presetOptions = { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false };
  return transformSync(readFileSync(bundlePath, 'utf8'), {
    filename: bundlePath,
    sourceType: 'script',
    compact: false,
    presets: [['babel-preset-expo', presetOptions]],
  }).code;
}

describe.runIf(HAS_HERMES_BINARIES)('on a Hermes VM', () => {
  beforeAll(async () => {
    const base64ByPath = Object.fromEntries(
      SAMPLE_EXTENSIONS.map((extension) => [
        `sample.${extension}`,
        buildSampleFile(extension).toString('base64'),
      ]),
    );
    const scriptPath = join(outputDirectory, 'script.js');
    const prelude = `var base64ByPath = ${JSON.stringify(base64ByPath)};`;
    writeFileSync(scriptPath, `${prelude}\n${await createScript()}`);

    hermesResult = JSON.parse(await runExecutable(HERMES_PATH, ['-w', scriptPath]));
    expect(hermesResult.error).toBeUndefined();
    nodeResult = await runCoreScenario(base64ByPath);
  });

  test.each(SAMPLE_EXTENSIONS)('the tag reader reads %s on Hermes as in Node', (extension) => {
    const index = SAMPLE_EXTENSIONS.indexOf(extension);
    expect(hermesResult.audioFiles[index]).toEqual(nodeResult.audioFiles[index]);
    expect(hermesResult.audioFiles[index]).toMatchObject({
      tags: SAMPLE_CONTENT.tags,
      artworkSizeBytes: SAMPLE_CONTENT.image.length,
    });
  });

  test('the core computes the same ids, sort keys and parse results on Hermes as in Node', () => {
    expect(hermesResult.core).toEqual(nodeResult.core);
    expect(hermesResult.core.parsedName).toMatchObject({ artist: 'Blue Harbor', trackNumber: 7 });
  });
});

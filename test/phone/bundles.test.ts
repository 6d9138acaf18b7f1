import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import {
  createTemporaryDirectory,
  HAS_HERMES_BINARIES,
  runPackageBinary,
} from './support/commands';

const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

describe.each(['android', 'ios'])('the %s export', (platform) => {
  const outputDirectory = createTemporaryDirectory();
  const readOutput = (path) => readFileSync(join(outputDirectory, path));
  let bundlePath;
  let sourcePaths;

  beforeAll(async () => {
    const options = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory];
    if (!HAS_HERMES_BINARIES) options.push('--no-bytecode');
    await runPackageBinary('expo', ['export', ...options]);
    bundlePath = JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
    sourcePaths = JSON.parse(readOutput(`${bundlePath}.map`)).sources;
  });

  test.runIf(HAS_HERMES_BINARIES)('is Hermes bytecode', () => {
    expect(readOutput(bundlePath).toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('holds the screens, the device services and the tag parsers', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        '/app/screens/NowPlayingScreen.tsx',
        '/services/device/createDeviceServices.ts',
        '/node_modules/music-metadata/lib/flac/FlacParser.js',
      ]),
    );
  });

  test('holds nothing from dev/, test/ or the web renderer', () => {
    const excludedPattern = /^\/(dev|test)\/|\.test\.ts$|\/react-native-web\//;
    expect(sourcePaths.filter((path) => excludedPattern.test(path))).toEqual([]);
  });
});

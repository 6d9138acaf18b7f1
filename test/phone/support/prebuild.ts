import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY, runPackageBinary } from './commands';

/** Generates the native project in a copy, because `expo prebuild` also edits package.json. */
export async function generateNativeProject(platform, outputDirectory) {
  for (const name of ['app.json', 'package.json', 'assets', 'modules']) {
    cpSync(join(PROJECT_DIRECTORY, name), join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(outputDirectory, 'node_modules'));
  const commandArguments = ['prebuild', '--no-install', '--platform', platform];
  await runPackageBinary('expo', commandArguments, outputDirectory);
}

export async function runAutolinking(command, platform) {
  const commandArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(await runPackageBinary('expo-modules-autolinking', commandArguments));
}

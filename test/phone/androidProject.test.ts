import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, expect, test } from 'vitest';

import { createTemporaryDirectory } from './support/commands';
import { MODULE_PATH, SOURCE_PATHS } from './support/nativeSources';
import { generateNativeProject, runAutolinking } from './support/prebuild';

const projectDirectory = createTemporaryDirectory();
const readGeneratedFile = (path) => readFileSync(join(projectDirectory, 'android', path), 'utf8');
const getClassPath = (name) =>
  `${MODULE_PATH}/android/src/main/java/${name.replaceAll('.', '/')}.kt`;

let appManifest;
let expoModules;

async function readManifest(gradleProjectDirectory) {
  const path = join(gradleProjectDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(path)) return {};
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
}

beforeAll(async () => {
  await generateNativeProject('android', projectDirectory);
  appManifest = await readManifest(join(projectDirectory, 'android/app'));
  expoModules = (await runAutolinking('resolve', 'android')).modules;
});

test('the app and its libraries request only the permissions in use', async () => {
  const { dependencies } = await runAutolinking('react-native-config', 'android');
  const libraries = [
    ...expoModules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  const manifests = await Promise.all(libraries.map((library) => readManifest(library.sourceDir)));

  // As in Gradle's manifest merger, the app's own declaration has the highest priority.
  const permissionNames = new Set();
  for (const manifest of [...manifests, appManifest]) {
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') permissionNames.delete(name);
      else permissionNames.add(name);
    }
  }

  expect([...permissionNames].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the two storage permissions end with Android 12', () => {
  const maxSdkVersions = appManifest['uses-permission']
    .filter((permission) => permission.$['android:name'].endsWith('_EXTERNAL_STORAGE'))
    .map((permission) => permission.$['android:maxSdkVersion']);
  expect(maxSdkVersions).toEqual(['32', '32']);
});

test('the application has no backup, and allows http streams and file paths on Android 10', () => {
  expect(appManifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:requestLegacyExternalStorage': 'true',
    'android:supportsRtl': 'true',
    'android:usesCleartextTraffic': 'true',
  });
});

test('the build has its identifier, Hermes, edge-to-edge and the API level of the equalizer', () => {
  expect(readGeneratedFile('app/build.gradle')).toContain("applicationId 'app.trackfold.player'");
  expect(readGeneratedFile('gradle.properties').split('\n')).toEqual(
    expect.arrayContaining([
      'hermesEnabled=true',
      'edgeToEdgeEnabled=true',
      'android.minSdkVersion=28',
    ]),
  );
});

test('the launcher icon is adaptive and has a monochrome layer', () => {
  expect(readGeneratedFile('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
    /<background.*<foreground.*<monochrome/s,
  );
});

test('the local module is linked, and declares the only service', async () => {
  const [project] = expoModules.find((module) => module.packageName === 'system-bridge').projects;
  const moduleClassName = project.modules[0].classifier;
  const [service] = (await readManifest(project.sourceDir)).application[0].service;
  const serviceClassName = moduleClassName.replace(/\.\w+$/, service.$['android:name']);

  expect(SOURCE_PATHS.kotlin).toContain(getClassPath(moduleClassName));
  expect(SOURCE_PATHS.kotlin).toContain(getClassPath(serviceClassName));
  expect(service.$['android:foregroundServiceType']).toBe('mediaPlayback');
  expect(appManifest.application[0].service).toBeUndefined();
});

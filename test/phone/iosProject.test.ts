import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, expect, test } from 'vitest';

import { LANGUAGES } from '@/locales/languages';

import { createTemporaryDirectory, runPackageBinary } from './support/commands';
import { generateNativeProject, runAutolinking } from './support/prebuild';

const USAGE_KEYS = ['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription'];

const projectDirectory = createTemporaryDirectory();
let infoPlist;
let entitlements;

beforeAll(async () => {
  await generateNativeProject('ios', projectDirectory);
  // Introspection parses the generated property lists.
  const commandArguments = ['config', '--type', 'introspect', '--json'];
  const config = JSON.parse(await runPackageBinary('expo', commandArguments, projectDirectory));
  ({ infoPlist, entitlements } = config.ios);
});

test('Info.plist enables background audio, file sharing and every tablet orientation', () => {
  expect(infoPlist).toMatchObject({
    CFBundleDisplayName: 'Trackfold',
    LSSupportsOpeningDocumentsInPlace: true,
    UIBackgroundModes: ['audio'],
    UIFileSharingEnabled: true,
    UILaunchStoryboardName: 'SplashScreen',
    UIUserInterfaceStyle: 'Automatic',
  });
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('NSAllowsArbitraryLoads has no sibling key, which would make iOS ignore it', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
});

test('the app has the usage strings of voice search only, and no entitlement', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys.sort()).toEqual(USAGE_KEYS);
  expect(entitlements).toEqual({});
});

test.each(USAGE_KEYS)('%s has its own text in every language', (key) => {
  const texts = LANGUAGES.map((language) => {
    const path = `ios/Trackfold/Supporting/${language}.lproj/InfoPlist.strings`;
    const strings = readFileSync(join(projectDirectory, path), 'utf8');
    return new RegExp(`${key}"? = "(.+)";`).exec(strings)[1];
  });
  expect(new Set(texts).size).toBe(LANGUAGES.length);
  expect(texts).toContain(infoPlist[key]);
});

test('the local module is linked, and the photo library is not', async () => {
  const { modules } = await runAutolinking('resolve', 'apple');
  expect(modules.find((module) => module.packageName === 'system-bridge')).toMatchObject({
    pods: [{ podName: 'SystemBridge' }],
    modules: [{ class: 'SystemBridgeModule' }],
  });
  expect(modules.map((module) => module.packageName)).not.toContain('expo-media-library');
});

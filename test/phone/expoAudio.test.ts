import { describe, expect, test } from 'vitest';

import { MODULE_PATH, readProjectFile, SOURCE_PATHS } from './support/nativeSources';

const LIBRARY_PATH = 'node_modules/expo-audio';
const KOTLIN_PATH = `${LIBRARY_PATH}/android/src/main/java/expo/modules/audio`;

describe('the installed expo-audio', () => {
  test('has the session field that the local module reads by reflection', () => {
    const moduleSource = SOURCE_PATHS.kotlin.map(readProjectFile).join('\n');
    const [, fieldName] = /getDeclaredField\("(\w+)"\)/.exec(moduleSource);
    expect(readProjectFile(`${KOTLIN_PATH}/AudioPlayer.kt`)).toContain(
      `var ${fieldName}: MediaSession =`,
    );
    expect(readProjectFile(`${MODULE_PATH}/android/proguard-rules.pro`)).toContain(
      `MediaSession ${fieldName};`,
    );
  });

  test('exposes its players as the shared references that the local module accepts', () => {
    expect(readProjectFile(`${KOTLIN_PATH}/BaseAudioPlayer.kt`)).toContain('SharedRef<ExoPlayer>');
    expect(readProjectFile(`${LIBRARY_PATH}/ios/AudioPlayer.swift`)).toContain(
      'class AudioPlayer: SharedRef<AVPlayer>',
    );
  });

  test('uses the media3 version of the local module', () => {
    const readVersion = (path) =>
      /Media3Version = "(.+)"/.exec(readProjectFile(`${path}/android/build.gradle`))[1];
    expect(readVersion(MODULE_PATH)).toBe(readVersion(LIBRARY_PATH));
  });
});

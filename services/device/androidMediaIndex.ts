import { File } from 'expo-file-system';
import type * as MediaLibrary from 'expo-media-library/legacy';
import { Linking, Platform } from 'react-native';

import { COVER_FILE_NAMES } from '../files/fileNames';
import type { MediaFile, MediaIndex, PermissionStatus } from '../mediaIndex';
import type { VolumePaths } from './volumePaths';

/** Each page repeats the whole query, so pages are large. */
export const PAGE_SIZE = 5000;
const MAX_ATTEMPT_COUNT = 3;
/** An asset's `uri` is this prefix and an absolute path that is not percent-encoded. */
const ASSET_URI_PREFIX = 'file://';
/** From Android 13 on, the audio permission does not cover images. */
const MAX_COVER_FILE_API_LEVEL = 32;

/** Deferred, because the iOS build does not link this library and importing it there would throw. */
function importMediaLibrary(): Promise<typeof MediaLibrary> {
  return import('expo-media-library/legacy');
}

function toPermissionStatus(response: MediaLibrary.PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function toMediaFile(asset: MediaLibrary.Asset, path: string): MediaFile {
  return {
    path,
    modifiedAtMs: asset.modificationTime,
    sizeBytes: null,
    durationMs: asset.duration > 0 ? Math.round(asset.duration * 1000) : null,
  };
}

/**
 * A cursor is an offset. With the newest rows first, a file added between two pages only repeats a
 * row. A row can be skipped only when the total count falls, and the result is then null.
 */
async function readAllPages(volumePaths: VolumePaths): Promise<MediaFile[] | null> {
  const { getAssetsAsync } = await importMediaLibrary();
  const filesByPath = new Map<string, MediaFile>();
  let previousPage: MediaLibrary.PagedInfo<MediaLibrary.Asset> | undefined;
  do {
    const page = await getAssetsAsync({
      mediaType: 'audio',
      sortBy: [['default', false]],
      first: PAGE_SIZE,
      after: previousPage?.endCursor,
    });
    if (previousPage && page.totalCount < previousPage.totalCount) return null;
    if (page.hasNextPage && page.assets.length === 0) return null;
    for (const asset of page.assets) {
      const path = volumePaths.getLibraryPath(asset.uri.slice(ASSET_URI_PREFIX.length));
      if (path !== null) filesByPath.set(path, toMediaFile(asset, path));
    }
    previousPage = page;
  } while (previousPage.hasNextPage);
  return [...filesByPath.values()];
}

/**
 * Shared storage ignores letter case, so the names are probed. Listing the directory would block the
 * JavaScript thread for two native calls per entry.
 */
function findCoverUri({ getFileUri }: VolumePaths, directoryPath: string): string | null {
  if (Number(Platform.Version) > MAX_COVER_FILE_API_LEVEL) return null;
  const uris = COVER_FILE_NAMES.map((fileName) => getFileUri(`${directoryPath}/${fileName}`));
  return uris.find((uri) => new File(uri).exists) ?? null;
}

/** Reads MediaStore, which indexes the internal storage and every mounted SD card. */
export function createAndroidMediaIndex(volumePaths: VolumePaths): MediaIndex {
  return {
    async getPermissionStatus() {
      const { getPermissionsAsync } = await importMediaLibrary();
      return toPermissionStatus(await getPermissionsAsync(false, ['audio']));
    },
    async requestPermission() {
      const { requestPermissionsAsync } = await importMediaLibrary();
      return toPermissionStatus(await requestPermissionsAsync(false, ['audio']));
    },
    openSystemSettings: () => Linking.openSettings(),
    async listAudioFiles() {
      for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
        const files = await readAllPages(volumePaths);
        if (files) return files;
      }
      throw new Error(
        `listAudioFiles failed: the index changed between pages, attemptCount=${MAX_ATTEMPT_COUNT}`,
      );
    },
    findCoverUri: async (directoryPath) => findCoverUri(volumePaths, directoryPath),
    getFileUri: volumePaths.getFileUri,
    getSystemPath: volumePaths.getSystemPath,
  };
}

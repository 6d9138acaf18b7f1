import {
  INTERNAL_VOLUME_ID,
  type MediaFile,
  type MediaIndex,
  type PermissionStatus,
} from '@/services/mediaIndex';

import { requestJson } from './serverRequests';
import type { SimulatedDevice } from './simulatedDevice';
import { getPathUrl, ROUTES } from '../server/protocol';

function getFileUri(path: string): string {
  return location.origin + getPathUrl(ROUTES.file, path);
}

export function createBrowserMediaIndex(device: SimulatedDevice): MediaIndex {
  const { platform, rootDirectory } = device.hardware.store.getState();
  const permission = device.permissions.media;
  // The Documents directory of iOS is the app's own.
  const isPermissionRequired = platform === 'android';

  async function getPermissionStatus(): Promise<PermissionStatus> {
    return isPermissionRequired ? permission.store.getState().status : 'granted';
  }

  return {
    getPermissionStatus,
    requestPermission: isPermissionRequired ? permission.requestPermission : getPermissionStatus,
    openSystemSettings: async () => device.foregroundStore.setState('systemSettings'),
    async listAudioFiles() {
      const status = await getPermissionStatus();
      if (status !== 'granted') throw new Error(`listAudioFiles failed: permission=${status}`);
      return requestJson<MediaFile[]>(ROUTES.audioFiles);
    },
    async findCoverUri(directoryPath) {
      const fileName = await requestJson<string | null>(getPathUrl(ROUTES.cover, directoryPath));
      return fileName === null ? null : getFileUri(`${directoryPath}/${fileName}`);
    },
    getFileUri,
    getSystemPath: (path) => rootDirectory + path.slice(INTERNAL_VOLUME_ID.length),
  };
}

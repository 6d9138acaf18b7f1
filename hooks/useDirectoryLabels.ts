import { useTranslation } from 'react-i18next';

import { getBaseName, getParentPath, isVolumePath, ROOT_PATH } from '@/core/library/paths';
import { INTERNAL_VOLUME_ID } from '@/services/mediaIndex';

interface DirectoryLabels {
  getDirectoryName: (directoryPath: string) => string;
  /** `Internal storage/Music/Rock`. */
  getDirectoryLocation: (directoryPath: string) => string;
}

/** Names directories as the listener knows them, with a translated name instead of a volume id. */
export function useDirectoryLabels(): DirectoryLabels {
  const { t } = useTranslation();

  function getDirectoryName(directoryPath: string): string {
    if (directoryPath === ROOT_PATH) return t('library.allMusic');
    if (directoryPath === INTERNAL_VOLUME_ID) return t('folders.internalStorage');
    return isVolumePath(directoryPath) ? t('folders.sdCard') : getBaseName(directoryPath);
  }

  function getDirectoryLocation(directoryPath: string): string {
    const parentPath = getParentPath(directoryPath);
    const name = getDirectoryName(directoryPath);
    return parentPath === ROOT_PATH ? name : `${getDirectoryLocation(parentPath)}/${name}`;
  }

  return { getDirectoryName, getDirectoryLocation };
}

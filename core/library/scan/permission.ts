import type { ScanContext } from './scanContext';

/** Publishes the current permission status, and returns whether it is granted. */
export async function checkPermission({
  mediaIndex,
  scanStore,
}: Pick<ScanContext, 'mediaIndex' | 'scanStore'>): Promise<boolean> {
  const permissionStatus = await mediaIndex.getPermissionStatus();
  scanStore.setState({ permissionStatus });
  return permissionStatus === 'granted';
}

import { useRuntime } from '@/contexts/RuntimeContext';

import { useScanState, useSetting } from './useStores';

/** Returns undefined until the permission has been checked. */
export function useNeedsOnboarding(): boolean | undefined {
  const { musicImporter } = useRuntime().services;
  const permissionStatus = useScanState((state) => state.permissionStatus);
  const [isOnboardingComplete] = useSetting('isOnboardingComplete');

  // Imported music needs no permission, so there the status cannot tell a first launch.
  if (musicImporter !== null) return !isOnboardingComplete;
  return permissionStatus === null ? undefined : permissionStatus === 'undetermined';
}

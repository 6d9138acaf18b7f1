import type { ReactNode } from 'react';

import { useScanState } from '@/hooks/useStores';

import { EmptyLibrary } from './EmptyLibrary';
import { PermissionState } from './PermissionState';

interface LibraryGateProps {
  /** false while the list is loading. */
  isEmpty?: boolean;
  /** For a list that can be empty although the library has tracks. */
  emptyState?: ReactNode;
  children: ReactNode;
}

/** Shows a view of the library, or the reason why it has no content. */
export function LibraryGate({ isEmpty, emptyState, children }: LibraryGateProps): ReactNode {
  // The stored library does not wait for the first permission check.
  const isDenied = useScanState(
    ({ permissionStatus }) => permissionStatus !== null && permissionStatus !== 'granted',
  );

  if (isDenied) return <PermissionState />;
  return isEmpty ? <EmptyLibrary emptyState={emptyState} /> : children;
}

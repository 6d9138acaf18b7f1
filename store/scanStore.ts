import { createStore, type StoreApi } from 'zustand/vanilla';

import { INITIAL_SCAN_STATE, type ScanState } from '@/core/library/library';

/** Written by the library scanner alone. */
export function createScanStore(): StoreApi<ScanState> {
  return createStore(() => INITIAL_SCAN_STATE);
}

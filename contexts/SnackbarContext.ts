import { createContext } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { SnackbarState } from '@/store/snackbarStore';

import { useRequiredContext } from './useRequiredContext';

export const SnackbarContext = createContext<StoreApi<SnackbarState> | null>(null);

export function useSnackbarStore(): StoreApi<SnackbarState> {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

/** Does not subscribe, so a message re-renders none of its callers. */
export function useSnackbar(): Pick<SnackbarState, 'showSnackbar'> {
  return useSnackbarStore().getInitialState();
}

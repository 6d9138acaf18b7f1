import { createStore, type StoreApi } from 'zustand/vanilla';

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarMessage {
  id: number;
  text: string;
  action?: SnackbarAction;
}

export interface SnackbarState {
  message: SnackbarMessage | null;
  /** The height of the focused screen's bottom bars. */
  anchorHeight: number;
  /** Replaces the current message. */
  showSnackbar: (text: string, action?: SnackbarAction) => void;
  dismissSnackbar: (messageId: number) => void;
}

export function createSnackbarStore(): StoreApi<SnackbarState> {
  let nextMessageId = 0;

  return createStore((setState) => ({
    message: null,
    anchorHeight: 0,
    showSnackbar: (text, action) => setState({ message: { id: nextMessageId++, text, action } }),
    dismissSnackbar: (messageId) =>
      setState((state) => (state.message?.id === messageId ? { message: null } : state)),
  }));
}

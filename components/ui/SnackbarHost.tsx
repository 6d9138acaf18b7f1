import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/tokens';
import { useSnackbarStore } from '@/contexts/SnackbarContext';

import { Snackbar } from './Snackbar';

interface SnackbarHostProps {
  /** Keeps the snackbar off the controls of an open sheet or dialog. */
  isAtTop: boolean;
}

export function SnackbarHost({ isAtTop }: SnackbarHostProps): ReactElement {
  const { message, anchorHeight, dismissSnackbar } = useStore(useSnackbarStore());
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(anchorHeight, insets.bottom);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bars, so its height replaces bottomOffset instead of adding to it.
      keyboardVerticalOffset={-bottomOffset}
      style={[styles.host, isAtTop ? styles.atTop : styles.atBottom]}
    >
      {/* Always mounted: a live region announces changes, not its first content. */}
      <View
        role="status"
        aria-live="polite"
        style={[styles.region, { marginTop: insets.top, marginBottom: bottomOffset }]}
      >
        {message && <Snackbar key={message.id} message={message} onDismiss={dismissSnackbar} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: 0, end: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  atTop: { top: 0 },
  atBottom: { bottom: 0 },
  region: { alignItems: 'center', paddingHorizontal: SPACING.sm, pointerEvents: 'box-none' },
});

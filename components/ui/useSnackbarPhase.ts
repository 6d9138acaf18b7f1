import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** `persistent`: the timeout has passed, and the snackbar stays until it is dismissed. */
type SnackbarPhase = 'timed' | 'persistent' | 'closing';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 8000;

/** True for a keyboard, a screen reader, and Android's "Time to take action" setting. */
async function needsExtendedTimeout(): Promise<boolean> {
  if (Platform.OS === 'web') return document.querySelector(':focus-visible') !== null;
  if (await AccessibilityInfo.isScreenReaderEnabled()) return true;
  const timeoutMs = await AccessibilityInfo.getRecommendedTimeoutMillis(TIMEOUT_WITH_ACTION_MS);
  return timeoutMs > TIMEOUT_WITH_ACTION_MS;
}

/** Returns the phase, and a function that starts the `closing` phase early. */
export function useSnackbarPhase(hasAction: boolean): [SnackbarPhase, () => void] {
  const [phase, setPhase] = useState<SnackbarPhase>('timed');

  useEffect(() => {
    if (phase !== 'timed') return undefined;
    const handleTimeout = async (): Promise<void> =>
      setPhase(hasAction && (await needsExtendedTimeout()) ? 'persistent' : 'closing');
    const timeoutMs = hasAction ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS;
    const timeoutId = setTimeout(() => void handleTimeout(), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [hasAction, phase]);
  return [phase, () => setPhase('closing')];
}

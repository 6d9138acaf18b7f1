import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { ScanState } from '@/core/library/library';
import type { PlaybackState } from '@/core/playback/playbackState';
import type { Settings } from '@/core/settings/settings';

export function usePlaybackState<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(useRuntime().playbackStore, selector);
}

export function useScanState<Value>(selector: (state: ScanState) => Value): Value {
  return useStore(useRuntime().scanStore, selector);
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useRuntime();
  const value = useStore(settingsStore, (settings) => settings[key]);

  return [value, (nextValue) => settingsStore.setState({ [key]: nextValue })];
}

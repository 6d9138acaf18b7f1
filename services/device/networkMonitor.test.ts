import NetInfo from '@react-native-community/netinfo';
import { expect, test, vi } from 'vitest';

import { createNetworkMonitor } from './networkMonitor';

vi.mock('@react-native-community/netinfo', () => ({
  default: { configure: vi.fn(), addEventListener: vi.fn() },
}));

test('disables the reachability requests before it listens', () => {
  createNetworkMonitor();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure).toHaveBeenCalledBefore(NetInfo.addEventListener);
});

test('emits only changes of connectivity, and treats an unknown state as connected', () => {
  const monitor = createNetworkMonitor();
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  const changes = [];
  monitor.subscribe((isConnected) => changes.push(isConnected));

  emitState({ type: 'unknown', isConnected: false });
  emitState({ type: 'wifi', isConnected: true, isInternetReachable: false });
  emitState({ type: 'none', isConnected: false });
  emitState({ type: 'none', isConnected: false });
  expect(monitor.isConnected()).toBe(false);
  emitState({ type: 'cellular', isConnected: true });
  expect(changes).toEqual([false, true]);
});

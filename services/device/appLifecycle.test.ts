import { AppState } from 'react-native';
import { expect, test, vi } from 'vitest';

import { createFakeNativeModule } from '@/test/support/fakeNativeModule';

import { createAppLifecycle } from './appLifecycle';

vi.mock('react-native', () => ({ AppState: { addEventListener: vi.fn() } }));

test('reports foreground and background until unsubscribed, and ignores inactive', () => {
  const { addListener, emitEvent } = createFakeNativeModule();
  AppState.addEventListener.mockImplementation(addListener);
  const events = [];
  const unsubscribe = createAppLifecycle().subscribe((event) => events.push(event));
  ['inactive', 'background', 'active'].forEach((appState) => emitEvent('change', appState));
  unsubscribe();
  emitEvent('change', 'background');
  expect(events).toEqual(['background', 'foreground']);
});

import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createEmitter } from '@/services/subscription';

import { createForegroundStore } from './foregroundStore';

test('publishes no change in the background, and the latest state on return', () => {
  const source = createStore(() => ({ positionMs: 0 }));
  const appLifecycle = createEmitter();
  const store = createForegroundStore(source, appLifecycle);
  const publishedPositionsMs = [];
  store.subscribe(({ positionMs }) => publishedPositionsMs.push(positionMs));

  source.setState({ positionMs: 250 });
  appLifecycle.emit('background');
  source.setState({ positionMs: 500 });
  source.setState({ positionMs: 750 });
  expect(store.getState()).toEqual({ positionMs: 250 });

  appLifecycle.emit('foreground');
  source.setState({ positionMs: 1000 });
  expect(publishedPositionsMs).toEqual([250, 750, 1000]);
});

import { expect, test } from 'vitest';

import { createFakeNativeModule } from '@/test/support/fakeNativeModule';
import { createFakeScheduler } from '@/test/support/fakeScheduler';

import { createBackgroundScheduler } from './scheduler';

test('runs each callback on its native event, unless it was cancelled', async () => {
  const nativeClock = createFakeScheduler();
  const systemBridge = createFakeNativeModule({
    scheduleTimeout: (timeoutId, delayMs) =>
      nativeClock.scheduleTimeout(
        () => systemBridge.emitEvent('onTimeout', { timeoutId }),
        delayMs,
      ),
  });
  const { scheduleTimeout } = createBackgroundScheduler(systemBridge);
  const firedDelaysMs = [];
  const scheduleDelay = (delayMs) => scheduleTimeout(() => firedDelaysMs.push(delayMs), delayMs);

  [300, 100, -5].forEach(scheduleDelay);
  const cancelTimeout = scheduleDelay(200);
  cancelTimeout();

  await nativeClock.advanceTime(299);
  expect(firedDelaysMs).toEqual([-5, 100]);
  await nativeClock.advanceTime(1);
  expect(firedDelaysMs).toEqual([-5, 100, 300]);
});

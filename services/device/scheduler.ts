import type { Scheduler } from '../scheduler';
import type { SystemBridge } from './systemBridge';

/** A cancelled timeout still elapses in native code, and its event then finds no callback. */
export function createBackgroundScheduler(systemBridge: SystemBridge): Scheduler {
  const callbacks = new Map<number, () => void>();
  let lastTimeoutId = 0;

  systemBridge.addListener('onTimeout', ({ timeoutId }) => {
    const callback = callbacks.get(timeoutId);
    callbacks.delete(timeoutId);
    callback?.();
  });

  return {
    getTimeMs: () => Date.now(),
    scheduleTimeout(callback, delayMs) {
      const timeoutId = ++lastTimeoutId;
      callbacks.set(timeoutId, callback);
      systemBridge.scheduleTimeout(timeoutId, Math.max(0, Math.ceil(delayMs)));
      return () => void callbacks.delete(timeoutId);
    },
  };
}

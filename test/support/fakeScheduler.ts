export const FAKE_START_TIME_MS = Date.UTC(2027, 0, 1);

/** Lets every pending promise chain run, those of the in-memory database included. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A Scheduler whose time moves only in advanceTime. A zero delay fires on the next event loop turn. */
export function createFakeScheduler(startTimeMs = FAKE_START_TIME_MS) {
  let timeMs = startTimeMs;
  const timeouts = new Set<{ dueAtMs: number; callback: () => void }>();

  function findDueTimeout(endTimeMs) {
    return [...timeouts]
      .filter((timeout) => timeout.dueAtMs <= endTimeMs)
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  return {
    getTimeMs: () => timeMs,
    scheduleTimeout(callback, delayMs) {
      const timeout = { dueAtMs: timeMs + delayMs, callback };
      timeouts.add(timeout);
      if (delayMs === 0) setImmediate(() => timeouts.delete(timeout) && callback());
      return () => void timeouts.delete(timeout);
    },
    async advanceTime(durationMs) {
      const endTimeMs = timeMs + durationMs;
      await flushPromises();
      for (let timeout; (timeout = findDueTimeout(endTimeMs));) {
        timeouts.delete(timeout);
        timeMs = Math.max(timeMs, timeout.dueAtMs);
        timeout.callback();
        await flushPromises();
      }
      timeMs = endTimeMs;
    },
  };
}

type RunLocked = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Operations start in call order. A rejected operation does not affect the later ones. */
export interface ReadWriteLock {
  /** Overlaps other shared operations only. */
  runShared: RunLocked;
  runExclusive: RunLocked;
}

async function waitUntilSettled(...promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
}

export function createReadWriteLock(): ReadWriteLock {
  let exclusiveOperationsSettled = Promise.resolve();
  let allOperationsSettled = Promise.resolve();

  return {
    runShared(operation) {
      const result = exclusiveOperationsSettled.then(operation);
      allOperationsSettled = waitUntilSettled(allOperationsSettled, result);
      return result;
    },
    runExclusive(operation) {
      const result = allOperationsSettled.then(operation);
      allOperationsSettled = waitUntilSettled(result);
      exclusiveOperationsSettled = allOperationsSettled;
      return result;
    },
  };
}

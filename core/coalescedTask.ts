/**
 * Returns a function that runs `task`, never concurrently: all calls made during a run share one
 * further run. Its promise resolves when no run is left. `task` must not reject.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    while (isRequested) {
      isRequested = false;
      await task();
    }
    activeRun = null;
  }

  return () => {
    isRequested = true;
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  };
}

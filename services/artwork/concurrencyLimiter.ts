type ConcurrencyLimiter = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks in call order, at most `maxRunningCount` at a time. */
export function createConcurrencyLimiter(maxRunningCount: number): ConcurrencyLimiter {
  const waitingTasks: (() => void)[] = [];
  let runningCount = 0;

  return async (task) => {
    if (runningCount < maxRunningCount) runningCount += 1;
    else await new Promise<void>((resolve) => waitingTasks.push(resolve));
    try {
      return await task();
    } finally {
      const startNextTask = waitingTasks.shift();
      if (startNextTask) startNextTask();
      else runningCount -= 1;
    }
  };
}

declare global {
  interface Window {
    waitUntilDatabaseIdle(): Promise<void>;
  }
}

/** Runs in the page before the app. SQLite's worker answers each message with one of its `id`. */
export function installDatabaseProbe() {
  const POLL_INTERVAL_MS = 20;
  /** Counted in polls and not in time, so that a blocked main thread does not pass for idleness. */
  const IDLE_POLL_COUNT = 5;

  const pendingMessageIds = new Set<number>();
  let sentMessageCount = 0;

  window.Worker = new Proxy(Worker, {
    construct(NativeWorker, [url, options]) {
      const worker = new NativeWorker(url, options);
      worker.addEventListener('message', ({ data }) => pendingMessageIds.delete(data.id));
      worker.postMessage = new Proxy(worker.postMessage, {
        apply(postMessage, target, parameters) {
          pendingMessageIds.add(parameters[0].id);
          sentMessageCount += 1;
          return Reflect.apply(postMessage, target, parameters);
        },
      });
      return worker;
    },
  });

  window.waitUntilDatabaseIdle = async () => {
    for (let idlePollCount = 0; idlePollCount < IDLE_POLL_COUNT;) {
      const previousMessageCount = sentMessageCount;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      const isIdle = pendingMessageIds.size === 0 && sentMessageCount === previousMessageCount;
      idlePollCount = isIdle ? idlePollCount + 1 : 0;
    }
  };
}

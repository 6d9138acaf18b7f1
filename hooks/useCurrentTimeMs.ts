import { useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';

const UPDATE_INTERVAL_MS = 30_000;

/** For text such as "4 minutes ago". */
export function useCurrentTimeMs(): number {
  const { scheduler } = useRuntime().services;
  const [timeMs, setTimeMs] = useState(() => scheduler.getTimeMs());

  useEffect(() => {
    const intervalId = setInterval(() => setTimeMs(scheduler.getTimeMs()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [scheduler]);
  return timeMs;
}

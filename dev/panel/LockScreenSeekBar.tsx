import { useEffect, useState, type ReactElement } from 'react';

import type { PublishedSession } from '../browser/mediaSession';

const REFRESH_INTERVAL_MS = 500;

interface LockScreenSeekBarProps {
  session: PublishedSession;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

function formatTime(timeMs: number): string {
  const seconds = Math.floor(timeMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Like a phone's, it extrapolates from the last position that the app published. */
export function LockScreenSeekBar({
  session,
  durationMs,
  onSeek,
}: LockScreenSeekBarProps): ReactElement {
  const [nowMs, setNowMs] = useState(Date.now);
  const elapsedMs = session.isPlaying ? Math.max(nowMs - session.publishedAtMs, 0) : 0;
  const positionMs = Math.min(session.positionMs + elapsedMs, durationMs);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <div className="seek-bar">
      <span>{formatTime(positionMs)}</span>
      <input
        type="range"
        aria-label="Position"
        aria-valuetext={formatTime(positionMs)}
        max={Math.floor(durationMs / 1000)}
        value={Math.floor(positionMs / 1000)}
        onChange={(event) => onSeek(event.target.valueAsNumber * 1000)}
      />
      <span>{formatTime(durationMs)}</span>
    </div>
  );
}

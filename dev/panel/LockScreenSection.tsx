import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DeviceProps } from './deviceProps';
import { LockScreenSeekBar } from './LockScreenSeekBar';
import { Section } from './Section';

const BUTTONS = {
  previous: { label: 'Previous', iconPath: 'M6 6h2v12H6zM18 6v12l-9-6z' },
  play: { label: 'Play', iconPath: 'M8 5v14l11-7z' },
  pause: { label: 'Pause', iconPath: 'M6 5h4v14H6zM14 5h4v14h-4z' },
  next: { label: 'Next', iconPath: 'M16 6h2v12h-2zM6 6v12l9-6z' },
  stop: { label: 'Stop', iconPath: 'M7 7h10v10H7z' },
};

export function LockScreenSection({ device: { mediaSession } }: DeviceProps): ReactElement {
  const session = useStore(mediaSession.store);

  const renderButton = (type: keyof typeof BUTTONS, isEnabled = true): ReactElement => (
    <button
      aria-label={BUTTONS[type].label}
      disabled={session === null || !isEnabled}
      onClick={() => mediaSession.sendCommand({ type })}
    >
      <svg viewBox="0 0 24 24" aria-hidden>
        <path d={BUTTONS[type].iconPath} />
      </svg>
    </button>
  );

  return (
    <Section title="Lock screen">
      <div className="now-playing">
        <div className="artwork">
          {session?.artworkUri && <img src={session.artworkUri} alt="Cover" />}
        </div>
        <strong>{session?.title ?? 'Nothing is playing'}</strong>
        <span>{session?.artist}</span>
      </div>
      {session?.durationMs ? (
        <LockScreenSeekBar
          session={session}
          durationMs={session.durationMs}
          onSeek={(positionMs) => mediaSession.sendCommand({ type: 'seek', positionMs })}
        />
      ) : (
        <div className="seek-bar" />
      )}
      <div className="buttons">
        {renderButton('previous', session?.canSkip)}
        {renderButton(session?.isPlaying ? 'pause' : 'play')}
        {renderButton('next', session?.canSkip)}
        {renderButton('stop')}
      </div>
    </Section>
  );
}

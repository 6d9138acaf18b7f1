import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Track } from '@/database/track';

import { RepeatButton, ShuffleButton } from './PlayModeButtons';
import { SeekBar } from './SeekBar';
import { TrackHeading } from './TrackHeading';
import { TransportControls } from './TransportControls';

const SKIP_ICON_SIZE = 40;

export function TrackControls({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const { playback } = useRuntime();

  return (
    <>
      <TrackHeading track={track} />
      <SeekBar />
      <TransportControls
        leading={
          <>
            <ShuffleButton />
            <IconButton
              icon="skip-previous"
              iconSize={SKIP_ICON_SIZE}
              label={t('player.previous')}
              onPress={playback.skipToPrevious}
            />
          </>
        }
        trailing={
          <>
            <IconButton
              icon="skip-next"
              iconSize={SKIP_ICON_SIZE}
              label={t('player.next')}
              onPress={playback.skipToNext}
            />
            <RepeatButton />
          </>
        }
      />
    </>
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useRuntime } from '@/contexts/RuntimeContext';
import { usePlaybackState } from '@/hooks/useStores';

type PlayPauseButtonProps = Omit<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'>;

export function PlayPauseButton(buttonProps: PlayPauseButtonProps): ReactElement {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const isPlaying = usePlaybackState((state) => state.isPlaying);

  return (
    <IconButton
      {...buttonProps}
      icon={isPlaying ? 'pause' : 'play-arrow'}
      label={t(isPlaying ? 'player.pause' : 'common.play')}
      onPress={playback.togglePlayback}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useRuntime } from '@/contexts/RuntimeContext';
import { usePlaybackState } from '@/hooks/useStores';

/** The fill marks an active mode for listeners who cannot tell the two colors apart. */
const ACTIVE_PROPS = { color: 'primary', tone: 'surfaceHigh' } as const;

export function ShuffleButton(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const isShuffled = usePlaybackState((state) => state.isShuffled);

  return (
    <IconButton
      role="switch"
      aria-checked={isShuffled}
      icon="shuffle"
      label={t('common.shuffle')}
      {...(isShuffled && ACTIVE_PROPS)}
      onPress={playback.toggleShuffle}
    />
  );
}

export function RepeatButton(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const repeatMode = usePlaybackState((state) => state.repeatMode);

  return (
    <IconButton
      icon={repeatMode === 'one' ? 'repeat-one' : 'repeat'}
      label={t(`player.repeat.${repeatMode}`)}
      {...(repeatMode !== 'off' && ACTIVE_PROPS)}
      onPress={playback.cycleRepeatMode}
    />
  );
}

import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSplashDismissal } from '@/hooks/useSplashDismissal';
import { usePlaybackState } from '@/hooks/useStores';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const isPlaying = usePlaybackState((state) => state.isPlaying);
  useSplashDismissal();

  return (
    <ScreenFrame>
      <EmptyState
        icon="error-outline"
        title={t('recovery.renderError.title')}
        message={t('recovery.renderError.message')}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: resetErrorBoundary }}
        secondaryAction={
          isPlaying
            ? { label: t('recovery.pause'), icon: 'pause', onPress: playback.togglePlayback }
            : undefined
        }
      />
    </ScreenFrame>
  );
}

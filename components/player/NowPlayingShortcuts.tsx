import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CollapsibleButton } from '@/components/library/CollapsibleButton';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { NowPlaying } from '@/hooks/useNowPlaying';

export function NowPlayingShortcuts({ nowPlaying }: { nowPlaying: NowPlaying }): ReactElement {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const { openScreen } = useAppNavigation();

  return (
    <View style={styles.row}>
      <CollapsibleButton
        variant="tonal"
        icon="tune"
        label={t('equalizer.title')}
        onPress={() => openScreen('Equalizer')}
      />
      {nowPlaying.type === 'track' ? (
        <Button
          variant="tonal"
          icon="queue-music"
          label={t('queue.title')}
          onPress={() => openScreen('Queue')}
        />
      ) : (
        <Button variant="tonal" icon="stop" label={t('radio.stop')} onPress={playback.stopRadio} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});

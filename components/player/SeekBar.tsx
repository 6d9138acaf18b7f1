import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LeftToRight } from '@/components/ui/LeftToRight';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormatters } from '@/contexts/FormattersContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { usePlaybackState } from '@/hooks/useStores';

const KEY_STEP_MS = 5000;

export function SeekBar(): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { playback } = useRuntime();
  const positionMs = usePlaybackState((state) => state.positionMs);
  const durationMs = usePlaybackState((state) => state.durationMs) ?? 0;
  const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(null);
  const elapsed = formatClockTime(draggedPositionMs ?? positionMs);
  const total = formatClockTime(durationMs);

  return (
    <LeftToRight>
      <Slider
        label={t('player.position')}
        value={positionMs}
        valueText={t('player.positionValue', { elapsed, total })}
        range={{ min: 0, max: durationMs }}
        step={0}
        keyStep={KEY_STEP_MS}
        disabled={durationMs === 0}
        onDrag={setDraggedPositionMs}
        onCommit={(targetPositionMs) => {
          playback.seekTo(targetPositionMs);
          setDraggedPositionMs(null);
        }}
      />
      <View aria-hidden style={styles.times}>
        <Text variant="secondary" isTabular>
          {elapsed}
        </Text>
        <Text variant="secondary" isTabular>
          {total}
        </Text>
      </View>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    pointerEvents: 'none',
  },
});

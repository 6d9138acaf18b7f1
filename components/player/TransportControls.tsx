import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LeftToRight } from '@/components/ui/LeftToRight';
import { RADIUS, SPACING } from '@/constants/tokens';

import { PlayPauseButton } from './PlayPauseButton';

interface TransportControlsProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TransportControls({ leading, trailing }: TransportControlsProps): ReactElement {
  return (
    <LeftToRight style={[styles.row, { justifyContent: leading ? 'space-between' : 'center' }]}>
      {leading}
      <PlayPauseButton
        tone="primary"
        color="onPrimary"
        iconSize={36}
        radius={RADIUS.group}
        style={styles.playButton}
      />
      {trailing}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.sm,
    marginVertical: SPACING.md,
  },
  playButton: { width: 72, height: 72 },
});

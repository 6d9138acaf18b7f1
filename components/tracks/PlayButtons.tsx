import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CollapsibleButton } from '@/components/library/CollapsibleButton';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/tokens';
import type { TrackSource } from '@/core/library/trackSource';
import { useTrackSourceActions } from '@/hooks/useTrackSourceActions';

interface PlayButtonsProps {
  trackSource: TrackSource;
  /** Shows icons without their labels in a narrow layout. */
  isCollapsible?: boolean;
}

export function PlayButtons({
  trackSource,
  isCollapsible = false,
}: PlayButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { playSource, shuffleSource } = useTrackSourceActions();
  const ActionButton = isCollapsible ? CollapsibleButton : Button;

  return (
    <View style={styles.buttons}>
      <ActionButton
        variant="filled"
        icon="play-arrow"
        label={t('common.play')}
        onPress={() => void playSource(trackSource)}
      />
      <ActionButton
        variant="tonal"
        icon="shuffle"
        label={t('common.shuffle')}
        onPress={() => void shuffleSource(trackSource)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

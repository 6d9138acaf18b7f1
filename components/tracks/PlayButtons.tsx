import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import type { TrackSource } from '@/core/library/trackSource';
import { useTrackSourceActions } from '@/hooks/useTrackSourceActions';

interface PlayButtonsProps {
  trackSource: TrackSource;
  /** Shows icons without their labels. */
  isCompact?: boolean;
}

/** Gives an IconButton the outline of a Button. */
const PILL_PROPS = { verticalInset: SPACING.xs, style: { width: 56 } };

export function PlayButtons({ trackSource, isCompact = false }: PlayButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { playSource, shuffleSource } = useTrackSourceActions();
  const playProps = { label: t('common.play'), onPress: () => void playSource(trackSource) };
  const shuffleProps = {
    label: t('common.shuffle'),
    onPress: () => void shuffleSource(trackSource),
  };

  return isCompact ? (
    <View style={styles.buttons}>
      <IconButton
        icon="play-arrow"
        tone="primary"
        color="onPrimary"
        {...PILL_PROPS}
        {...playProps}
      />
      <IconButton icon="shuffle" tone="surfaceHigh" {...PILL_PROPS} {...shuffleProps} />
    </View>
  ) : (
    <View style={styles.buttons}>
      <Button icon="play-arrow" {...playProps} />
      <Button icon="shuffle" variant="tonal" {...shuffleProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

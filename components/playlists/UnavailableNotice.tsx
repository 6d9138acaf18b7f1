import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/tokens';
import { useOverlay } from '@/contexts/OverlayContext';

import { useRescanAction } from '../library/useRescanAction';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { PressableSurface } from '../ui/PressableSurface';
import { Text } from '../ui/Text';

/** Counts a playlist's hidden entries, and explains them when pressed. */
export function UnavailableNotice({
  unavailableCount,
}: {
  unavailableCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const rescanAction = useRescanAction();
  const title = t('playlists.unavailableCount', { count: unavailableCount });

  const showExplanation = (): void =>
    showOverlay((close) => (
      <ConfirmDialog
        title={title}
        message={t('playlists.unavailableMessage')}
        confirmLabel={rescanAction.label}
        cancelLabel={t('common.close')}
        onConfirm={rescanAction.onPress}
        onClose={close}
      />
    ));

  return (
    <PressableSurface radius={RADIUS.tile} onPress={showExplanation} style={styles.notice}>
      <Text variant="label" color="primary" style={styles.title}>
        {title}
      </Text>
      <Icon name="info-outline" size={SPACING.md} color="primary" />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZES.touchTarget,
    // The touch target overlaps the static text above and below.
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});

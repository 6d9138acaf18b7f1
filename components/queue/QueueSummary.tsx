import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { usePlaybackState } from '@/hooks/useStores';
import { useTrackSourceName } from '@/hooks/useTrackSourceName';

import { joinDetails } from '../library/joinDetails';
import { Text } from '../ui/Text';

export function QueueSummary(): ReactElement {
  const { t } = useTranslation();
  const entryIds = usePlaybackState((state) => state.visibleEntryIds);
  const currentEntryId = usePlaybackState((state) => state.currentEntryId);
  const originName = useTrackSourceName(usePlaybackState((state) => state.origin));

  const total = entryIds.length;
  const progress =
    currentEntryId === null
      ? t('common.trackCount', { count: total })
      : t('queue.progress', { position: entryIds.indexOf(currentEntryId) + 1, total });

  return (
    <Text variant="secondary" numberOfLines={1} style={styles.summary}>
      {joinDetails([progress, originName])}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});

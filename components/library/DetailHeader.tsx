import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayButtons } from '@/components/tracks/PlayButtons';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { TrackSource } from '@/core/library/trackSource';

interface DetailHeaderProps {
  artwork: ReactNode;
  title: string;
  summary: string;
  trackSource: TrackSource;
  /** Shown between the title and the summary. */
  children?: ReactNode;
}

export const DETAIL_ARTWORK_SIZE = 136;

/** At a font scale of 1. With less space beside the artwork, the text moves below it. */
const MIN_TEXT_WIDTH = 130;

export function DetailHeader({
  artwork,
  title,
  summary,
  trackSource,
  children,
}: DetailHeaderProps): ReactElement {
  const { fontScale } = useTheme();

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        {artwork}
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text role="heading" variant="detailTitle" numberOfLines={3}>
            {title}
          </Text>
          {children}
          <Text variant="secondary">{summary}</Text>
        </View>
      </View>
      <PlayButtons trackSource={trackSource} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1 },
});

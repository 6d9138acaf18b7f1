import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/tokens';

interface TrackNumberProps {
  trackNumber: number | null;
  isCurrent: boolean;
}

export function TrackNumber({ trackNumber, isCurrent }: TrackNumberProps): ReactElement {
  return (
    <View style={styles.column}>
      {isCurrent ? (
        <Icon name="graphic-eq" size={SIZES.smallIcon} color="primary" />
      ) : (
        <Text variant="secondary" isTabular>
          {trackNumber ?? '–'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 28, alignItems: 'center' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRadioStatus } from '@/components/radio/formatRadioStatus';
import { Icon } from '@/components/ui/Icon';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZES, SPACING } from '@/constants/tokens';
import type { ActiveRadioState } from '@/hooks/useNowPlaying';

import { TransportControls } from './TransportControls';

export function StationControls({ radio }: { radio: ActiveRadioState }): ReactElement {
  const { t } = useTranslation();
  const isLive = radio.status === 'playing';
  const badgeColor = isLive ? 'onPrimary' : 'onSurfaceVariant';

  return (
    <>
      <Text role="heading" variant="headline" numberOfLines={2} style={styles.name}>
        {radio.station.name}
      </Text>
      <View style={styles.status}>
        <Surface
          tone={isLive ? 'primary' : 'surfaceHigh'}
          radius={RADIUS.full}
          style={styles.badge}
        >
          <Icon name="sensors" size={SIZES.smallIcon} color={badgeColor} />
          <Text variant="button" color={badgeColor}>
            {t('radio.live')}
          </Text>
        </Surface>
        <Text color={radio.status === 'error' ? 'error' : 'onSurfaceVariant'} isTabular>
          {formatRadioStatus(t, radio)}
        </Text>
      </View>
      <TransportControls />
    </>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: SPACING.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    marginVertical: SPACING.md,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: SPACING.xs,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MenuButton } from '@/components/library/MenuButton';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { TrackActionSheet } from '@/components/tracks/TrackActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SIZES } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import type { NowPlaying } from '@/hooks/useNowPlaying';

import { OriginLink } from './OriginLink';

export function NowPlayingHeader({ nowPlaying }: { nowPlaying: NowPlaying | null }): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();

  return (
    <HeaderBar>
      <IconButton icon="keyboard-arrow-down" label={t('player.closeNowPlaying')} onPress={goBack} />
      <View style={styles.origin}>{nowPlaying && <OriginLink nowPlaying={nowPlaying} />}</View>
      <View style={styles.menu}>
        {nowPlaying?.type === 'track' && (
          <MenuButton
            renderSheet={(close) => <TrackActionSheet track={nowPlaying.track} onClose={close} />}
          />
        )}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  origin: { flex: 1 },
  menu: { width: SIZES.touchTarget },
});

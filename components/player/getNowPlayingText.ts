import type { TFunction } from 'i18next';

import { formatRadioStatus } from '@/components/radio/formatRadioStatus';
import type { NowPlaying } from '@/hooks/useNowPlaying';

interface NowPlayingText {
  title: string;
  subtitle: string;
  /** Why a track is playing although the listener chose a station. */
  fallbackMessage: string | null;
}

export function getNowPlayingText(t: TFunction, nowPlaying: NowPlaying): NowPlayingText {
  if (nowPlaying.type === 'station') {
    const { radio } = nowPlaying;
    return {
      title: radio.station.name,
      subtitle: formatRadioStatus(t, radio),
      fallbackMessage: null,
    };
  }

  const { track, stalledStation } = nowPlaying;
  return {
    title: track.title,
    subtitle: track.artist ?? t('common.unknownArtist'),
    fallbackMessage: stalledStation && t('radio.fallback', { name: stalledStation.name }),
  };
}

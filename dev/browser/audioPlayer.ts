import type { AudioPlayer as ExpoAudioPlayer } from 'expo-audio';

import type { AudioPlayer } from '@/services/audioPlayer';
import { createExpoAudioPlayer, type PlayerExtension } from '@/services/device/audioPlayer';

import type { WebAudioEqEngine } from './eqEngine';
import { getRelayUrl } from '../server/protocol';

/** expo-audio has no public access to its element, which Web Audio and `buffered` require. */
function getAudioElement(player: ExpoAudioPlayer): HTMLAudioElement {
  if ('media' in player && player.media instanceof HTMLAudioElement) return player.media;
  throw new Error('getAudioElement failed: the web player of expo-audio has no `media` field');
}

/** expo-audio drops the promise of `play`, which rejects when `pause` follows before sound starts. */
function playInterruptibly(this: HTMLAudioElement): Promise<void> {
  return HTMLAudioElement.prototype.play.call(this).catch((error: DOMException) => {
    if (error.name !== 'AbortError' && this.error === null) throw error;
  });
}

function attachExtension(player: ExpoAudioPlayer, eqEngine: WebAudioEqEngine): PlayerExtension {
  const element = getAudioElement(player);
  element.play = playInterruptibly;

  return {
    getBufferedPositionMs() {
      const { buffered } = element;
      return buffered.length === 0 ? 0 : Math.round(buffered.end(buffered.length - 1) * 1000);
    },
    getErrorCode: () =>
      element.error?.code === MediaError.MEDIA_ERR_NETWORK ? 'network' : 'source',
    release: eqEngine.connectElement(element),
  };
}

/** The phone's expo-audio adapter, with streams loaded through the media server's relay. */
export function createBrowserAudioPlayer(eqEngine: WebAudioEqEngine): AudioPlayer {
  const audioPlayer = createExpoAudioPlayer((player) => attachExtension(player, eqEngine));

  return {
    ...audioPlayer,
    loadSource(source) {
      const uri = source.type === 'stream' ? getRelayUrl(source.uri) : source.uri;
      audioPlayer.loadSource({ ...source, uri });
    },
  };
}

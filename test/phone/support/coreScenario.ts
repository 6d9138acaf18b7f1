import { createEqConfiguration } from '@/core/equalizer/eqConfiguration';
import { getTrackId } from '@/core/library/ids';
import { createSortKey, normalizeText } from '@/core/library/normalizeText';
import { parseCredits } from '@/core/library/parseCredits';
import { parseFileName } from '@/core/library/parseFileName';
import { createQueue, getPlayOrder, setQueueShuffled } from '@/core/playback/queue/queue';
import { parseM3u } from '@/core/playlists/parseM3u';
import { findFirstStreamUrl } from '@/core/radio/streamPlaylist';
import { parseSettings } from '@/core/settings/settings';
import { createTagReader } from '@/services/tags/createTagReader';

const NAMES = ['Part 10', 'Beyonce\u0301’s', 'ЁЛКА', 'Straße', 'İstanbul', 'ΟΔΌΣ', '夜の電車 🎵'];
const M3U_TEXT = '\uFEFF#EXTM3U\r\n#EXTINF:1,Été\r\nC:\\Music\\Été.mp3\r\n';

async function readAudioFile([path, base64]) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const tagReader = createTagReader(async () => ({
    sizeBytes: bytes.length,
    readBytes: (offset, length) => bytes.slice(offset, offset + length),
    close() {},
  }));
  const metadata = await tagReader.readMetadata(path, { isDurationRequired: true });
  const artwork = await tagReader.readArtwork(path);
  return { path, ...metadata, artworkSizeBytes: artwork?.bytes.length ?? null };
}

/** Runs unchanged in Node and on Hermes, and returns only values that JSON preserves. */
export async function runCoreScenario(base64ByPath) {
  const settings = parseSettings('{"eqBandCount":10,"eqPresetId":"rock","crossfadeSeconds":"x"}');
  const queue = createQueue(NAMES.map(getTrackId));
  return {
    audioFiles: await Promise.all(Object.entries(base64ByPath).map(readAudioFile)),
    core: {
      sortKeys: NAMES.map((name) => createSortKey(normalizeText(name))),
      parsedName: parseFileName('07 - Blue Harbor – Night Train.mp3', true),
      credits: parseCredits('AC/DC feat. Éa; Zoë'),
      playlist: parseM3u(new TextDecoder().decode(new TextEncoder().encode(M3U_TEXT))),
      streamUrl: findFirstStreamUrl('[playlist]\nFile1=HTTP://127.0.0.1/stream'),
      queue,
      shuffledEntryIds: [...getPlayOrder(setQueueShuffled(queue, true))].sort(),
      settings,
      preampDb: createEqConfiguration(settings).preampDb.toFixed(3),
    },
  };
}

import { getArtistId } from './ids';

interface Credit {
  artistId: number;
  name: string;
}

const BRACKETED_GUEST_PATTERN = /[([](?:feat\.|ft\.|featuring\s)((?:[^()\]]|\([^()]*\))*)[)\]]?/gi;
/** A marker needs a name on each side, so that `Little Feat.` and `Daft. Club` stay whole. */
const CREDIT_SEPARATOR_PATTERN = /;|(?:,|\s[-–—])?\s(?:feat\.|ft\.|featuring\s)(?=.)/i;

/** Lists the distinct artists that an artist tag credits. `,`, `&` and `/` are parts of names. */
export function parseCredits(artist: string | null): Credit[] {
  if (artist === null) return [];

  const credits: Credit[] = [];
  for (const part of artist
    .replace(BRACKETED_GUEST_PATTERN, ';$1')
    .split(CREDIT_SEPARATOR_PATTERN)) {
    const name = part.trim();
    const artistId = getArtistId(name);
    if (name !== '' && !credits.some((credit) => credit.artistId === artistId)) {
      credits.push({ artistId, name });
    }
  }
  return credits;
}

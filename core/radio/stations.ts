import { nanoid } from 'nanoid/non-secure';

import { MAX_STREAM_URL_LENGTH } from '@/constants/limits';
import { validateName, type NameError } from '@/core/names';
import type { Session } from '@/database/database';
import { listStations, upsertStation } from '@/database/radioStations';

export type StationUrlError = 'invalid' | 'tooLong' | 'duplicate';

export interface StationInput {
  /** Omitted for a new station. */
  id?: string;
  name: string;
  url: string;
}

export interface StationErrors {
  name: NameError | null;
  url: StationUrlError | null;
}

/** The returned URL is canonical: scheme and host in lower case, and no default port. */
export function parseStationUrl(input: string): { url: string } | { error: StationUrlError } {
  const text = input.trim();
  if (text.length > MAX_STREAM_URL_LENGTH) return { error: 'tooLong' };
  // The URL parser alone would accept `http:host`, and would join the lines of a pasted list.
  if (!/^https?:\/\/[^/\s].*$/i.test(text) || !URL.canParse(text)) return { error: 'invalid' };

  const url = new URL(text).href;
  return url.length > MAX_STREAM_URL_LENGTH ? { error: 'tooLong' } : { url };
}

/** Creates or edits a station. Returns the errors, with nothing saved, when `input` is invalid. */
export async function saveStation(
  session: Session,
  input: StationInput,
  nowMs: number,
): Promise<StationErrors | null> {
  const nameError = validateName(input.name, []);
  const parsedUrl = parseStationUrl(input.url);
  if ('error' in parsedUrl) return { name: nameError, url: parsedUrl.error };

  const stations = await listStations(session);
  const isDuplicate = stations.some(({ id, url }) => id !== input.id && url === parsedUrl.url);
  if (nameError || isDuplicate) return { name: nameError, url: isDuplicate ? 'duplicate' : null };

  await upsertStation(session, {
    id: input.id ?? nanoid(),
    name: input.name.trim(),
    url: parsedUrl.url,
    createdAtMs: nowMs,
    lastPlayedAtMs: null,
  });
  return null;
}

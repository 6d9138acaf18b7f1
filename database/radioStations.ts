import { eq } from 'drizzle-orm';

import type { Session } from './database';
import { radioStations, type RadioStation } from './schema/radioStations';

export async function listStations(session: Session): Promise<RadioStation[]> {
  return session.select().from(radioStations).orderBy(radioStations.createdAtMs);
}

export async function getStation(
  session: Session,
  stationId: string,
): Promise<RadioStation | null> {
  const query = session.select().from(radioStations).where(eq(radioStations.id, stationId));
  return (await query.get()) ?? null;
}

/** An existing station takes the name and the URL, and keeps its timestamps. */
export async function upsertStation(session: Session, station: RadioStation): Promise<void> {
  const { name, url } = station;
  await session
    .insert(radioStations)
    .values(station)
    .onConflictDoUpdate({ target: radioStations.id, set: { name, url } });
}

export async function deleteStation(session: Session, stationId: string): Promise<void> {
  await session.delete(radioStations).where(eq(radioStations.id, stationId));
}

export async function recordStationPlay(
  session: Session,
  stationId: string,
  lastPlayedAtMs: number,
): Promise<void> {
  await session
    .update(radioStations)
    .set({ lastPlayedAtMs })
    .where(eq(radioStations.id, stationId));
}

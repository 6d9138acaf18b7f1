import { eq, sql } from 'drizzle-orm';

import type { Session } from './database';
import { eqPresets, type CustomPreset } from './schema/eqPresets';

/** In order of creation. */
export async function listPresets(session: Session): Promise<CustomPreset[]> {
  return session
    .select()
    .from(eqPresets)
    .orderBy(sql`rowid`);
}

export async function insertPreset(session: Session, preset: CustomPreset): Promise<void> {
  await session.insert(eqPresets).values(preset);
}

export async function deletePreset(session: Session, presetId: string): Promise<void> {
  await session.delete(eqPresets).where(eq(eqPresets.id, presetId));
}

import type { Session } from './database';
import { settings } from './schema/settings';

export async function getSettingsJson(session: Session): Promise<string | null> {
  const row = await session.select().from(settings).get();
  return row?.json ?? null;
}

export async function saveSettingsJson(session: Session, json: string): Promise<void> {
  await session
    .insert(settings)
    .values({ id: 1, json })
    .onConflictDoUpdate({ target: settings.id, set: { json } });
}

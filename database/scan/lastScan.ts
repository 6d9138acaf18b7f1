import type { Session } from '../database';
import { lastScan, type LastScan } from '../schema/lastScan';

export async function getLastScan(session: Session): Promise<LastScan | null> {
  return (await session.select().from(lastScan).get()) ?? null;
}

export async function recordIncompleteScan(session: Session, scannedAtMs: number): Promise<void> {
  const scan = { scannedAtMs, isComplete: false };
  await session
    .insert(lastScan)
    .values({ id: 1, ...scan })
    .onConflictDoUpdate({ target: lastScan.id, set: scan });
}

/** Does nothing before the first recordIncompleteScan. */
export async function setScanComplete(session: Session, isComplete: boolean): Promise<void> {
  await session.update(lastScan).set({ isComplete });
}

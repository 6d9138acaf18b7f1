import { eq } from 'drizzle-orm';

import type { Session } from '../database';
import { excludedDirectories } from '../schema/excludedDirectories';
import { listValues } from '../sql/jsonQueries';

export function listExcludedDirectoryPaths(session: Session): Promise<string[]> {
  return listValues(
    session,
    session.select().from(excludedDirectories).orderBy(excludedDirectories.path),
  );
}

export async function insertExcludedDirectory(session: Session, path: string): Promise<void> {
  await session.insert(excludedDirectories).values({ path }).onConflictDoNothing();
}

export async function deleteExcludedDirectory(session: Session, path: string): Promise<void> {
  await session.delete(excludedDirectories).where(eq(excludedDirectories.path, path));
}

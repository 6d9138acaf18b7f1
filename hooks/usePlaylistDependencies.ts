import { useRuntime } from '@/contexts/RuntimeContext';
import type { Database } from '@/database/database';
import type { Services } from '@/services/services';

/** The first parameter of the functions in core/playlists. */
export function usePlaylistDependencies(): Services & { database: Database } {
  const { database, services } = useRuntime();
  return { ...services, database };
}

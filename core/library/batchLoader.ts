/** Resolves to null when no record has the id. */
export type LoadRecord<Value> = (id: number) => Promise<Value | null>;

/** Combines the calls made before the next microtask into one call of `getRecords`. */
export function createBatchLoader<Value extends { id: number }>(
  getRecords: (ids: readonly number[]) => Promise<readonly Value[]>,
): LoadRecord<Value> {
  const pendingIds = new Set<number>();
  let pendingBatch: Promise<Map<number, Value>> | null = null;

  async function loadBatch(): Promise<Map<number, Value>> {
    const ids = [...pendingIds];
    pendingIds.clear();
    pendingBatch = null;
    return new Map((await getRecords(ids)).map((record) => [record.id, record]));
  }

  return async (id) => {
    pendingIds.add(id);
    pendingBatch ??= Promise.resolve().then(loadBatch);
    return (await pendingBatch).get(id) ?? null;
  };
}

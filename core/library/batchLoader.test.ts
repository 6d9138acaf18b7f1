import { expect, test, vi } from 'vitest';

import { createBatchLoader } from './batchLoader';

test('loads concurrent ids in one call, and matches the records by id', async () => {
  const getRecords = vi.fn(async () => [{ id: 2 }, { id: 1 }]);
  const loadRecord = createBatchLoader(getRecords);

  const records = await Promise.all([1, 2, 1, 3].map(loadRecord));

  expect(records).toEqual([{ id: 1 }, { id: 2 }, { id: 1 }, null]);
  expect(getRecords.mock.calls).toEqual([[[1, 2, 3]]]);
});

test('an id requested during a running batch is read again', async () => {
  let version = 0;
  const loadRecord = createBatchLoader(async (ids) => {
    version += 1;
    return ids.map((id) => ({ id, version }));
  });

  const firstRecord = loadRecord(1);
  await Promise.resolve();
  const secondRecord = loadRecord(1);

  expect(await firstRecord).toEqual({ id: 1, version: 1 });
  expect(await secondRecord).toEqual({ id: 1, version: 2 });
});

test('a failed batch rejects its own calls only', async () => {
  const getRecords = vi
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue([{ id: 1 }]);
  const loadRecord = createBatchLoader(getRecords);

  await expect(loadRecord(1)).rejects.toThrow('disk I/O error');
  expect(await loadRecord(1)).toEqual({ id: 1 });
});

import { notifyManager } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';

import { createFakeErrorReporter } from '@/test/support/fakeErrorReporter';
import { openTestDatabase } from '@/test/support/testDatabase';

import { createQueryClient } from './queryClient';

test('notifies the observers of a batch within its task, so that they share one commit', async () => {
  createQueryClient(await openTestDatabase(), createFakeErrorReporter());
  const onChange = vi.fn();

  for (const trackId of [1, 2]) notifyManager.batchCalls(onChange)(trackId);
  await Promise.resolve();

  expect(onChange.mock.calls).toEqual([[1], [2]]);
});

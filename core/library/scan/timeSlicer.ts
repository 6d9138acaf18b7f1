import type { Scheduler } from '@/services/scheduler';

const SLICE_DURATION_MS = 12;

/** The items handled between two time checks, and so also the rows of one statement. */
export const CHUNK_SIZE = 250;

/** Divides long work into tasks, between which the interface renders and handles input. */
export interface TimeSlicer {
  /** Resolves in a later task if the current slice is used up, else at once. */
  yieldIfDue(): Promise<void>;
  forEachChunk<Item>(
    items: readonly Item[],
    handleChunk: (chunk: Item[]) => void | Promise<void>,
  ): Promise<void>;
  forEachItem<Item>(items: readonly Item[], handleItem: (item: Item) => void): Promise<void>;
  flatMapChunks<Item, Result>(
    items: readonly Item[],
    mapChunk: (chunk: Item[]) => Result[] | Promise<Result[]>,
  ): Promise<Result[]>;
}

export function splitIntoChunks<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, index) =>
    items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

export function createTimeSlicer(scheduler: Scheduler): TimeSlicer {
  let sliceStartMs = scheduler.getTimeMs();

  const slicer: TimeSlicer = {
    async yieldIfDue() {
      if (!hasElapsed(scheduler, sliceStartMs, SLICE_DURATION_MS)) return;
      await new Promise<void>((resolve) => scheduler.scheduleTimeout(resolve, 0));
      sliceStartMs = scheduler.getTimeMs();
    },
    async forEachChunk(items, handleChunk) {
      for (const chunk of splitIntoChunks(items)) {
        await slicer.yieldIfDue();
        await handleChunk(chunk);
      }
    },
    forEachItem: (items, handleItem) =>
      slicer.forEachChunk(items, (chunk) => chunk.forEach(handleItem)),
    async flatMapChunks(items, mapChunk) {
      const results: Awaited<ReturnType<typeof mapChunk>> = [];
      await slicer.forEachChunk(
        items,
        async (chunk) => void results.push(...(await mapChunk(chunk))),
      );
      return results;
    },
  };
  return slicer;
}

/** Also true after the system clock has been set back by durationMs. */
export function hasElapsed(scheduler: Scheduler, startMs: number, durationMs: number): boolean {
  return Math.abs(scheduler.getTimeMs() - startMs) > durationMs;
}

import type { StoreApi } from 'zustand/vanilla';

import type { ErrorReporter } from '@/core/errors/errorReporter';
import type { Database } from '@/database/database';
import type { MediaIndex } from '@/services/mediaIndex';
import type { Scheduler } from '@/services/scheduler';
import type { TagReader } from '@/services/tagReader';

import type { ScanState } from '../library';
import type { TimeSlicer } from './timeSlicer';

/** The dependencies of the stages of a scan. */
export interface ScanContext {
  database: Database;
  mediaIndex: MediaIndex;
  tagReader: TagReader;
  scheduler: Scheduler;
  scanStore: StoreApi<ScanState>;
  errorReporter: ErrorReporter;
  slicer: TimeSlicer;
}

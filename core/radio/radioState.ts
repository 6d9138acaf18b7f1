import type { RadioStation } from '@/database/schema/radioStations';

export type RadioState =
  | { status: 'idle' }
  | {
      /** `paused`: the station stays selected, with its connection closed. */
      status: 'paused' | 'buffering' | 'playing' | 'stalled' | 'error';
      station: RadioStation;
      /** From 0 to 1 while buffering. */
      bufferProgress: number;
      /** Whether local music substitutes for the stream. Stalled without it: no local tracks. */
      isFallbackActive: boolean;
    };

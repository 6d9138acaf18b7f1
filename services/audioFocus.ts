import type { Subscribe } from './subscription';

export type AudioFocusEvent =
  'gain' | 'duck' | 'transientLoss' | 'permanentLoss' | 'outputDisconnected';

export interface AudioFocus {
  /** Resolves to false when the system refuses, as it does during a call. */
  requestFocus(): Promise<boolean>;
  abandonFocus(): void;
  subscribe: Subscribe<AudioFocusEvent>;
}

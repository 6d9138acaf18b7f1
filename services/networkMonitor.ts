import type { Subscribe } from './subscription';

export interface NetworkMonitor {
  isConnected(): boolean;
  /** Emits the new value of isConnected on each change. */
  subscribe: Subscribe<boolean>;
}

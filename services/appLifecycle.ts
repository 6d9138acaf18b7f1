import type { Subscribe } from './subscription';

export type AppLifecycleEvent = 'foreground' | 'background';

export interface AppLifecycle {
  subscribe: Subscribe<AppLifecycleEvent>;
}

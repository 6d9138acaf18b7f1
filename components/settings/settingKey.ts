import type { Settings } from '@/core/settings/settings';

/** The keys of the settings that accept every value of the given type. */
export type SettingKey<Value> = {
  [Key in keyof Settings]: [Value] extends [Settings[Key]] ? Key : never;
}[keyof Settings];

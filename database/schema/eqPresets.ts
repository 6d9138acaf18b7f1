import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Custom presets only: the built-in ones are constants. */
export const eqPresets = sqliteTable('eq_presets', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** Its length is the preset's band count. */
  gainsDb: text('gains_db', { mode: 'json' }).$type<number[]>().notNull(),
});

export type CustomPreset = typeof eqPresets.$inferSelect;

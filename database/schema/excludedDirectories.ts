import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const excludedDirectories = sqliteTable('excluded_directories', {
  path: text('path').primaryKey(),
});

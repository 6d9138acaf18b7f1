import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

// Metro imports JSON but not SQL, so the migrations that drizzle-kit generates are bundled as JSON.
const migrationsFolder = 'database/migrations';
const scripts = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.join(''));

writeFileSync(`${migrationsFolder}/scripts.json`, `${JSON.stringify(scripts, null, 2)}\n`);

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

// Metro cannot import .sql files, so the app reads the statements from one JSON file.
const MIGRATIONS_DIRECTORY = 'src/database/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${MIGRATIONS_DIRECTORY}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);

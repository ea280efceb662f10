// Drizzle's migrator reads files with node:fs, which a phone lacks, so the app imports them as JSON.
import { writeFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";

const MIGRATIONS_DIRECTORY = "src/lib/database/migrations";

const scripts = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.join(""),
);

writeFileSync(`${MIGRATIONS_DIRECTORY}/scripts.json`, `${JSON.stringify(scripts, null, 2)}\n`);

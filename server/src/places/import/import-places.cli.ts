import { resolve } from 'node:path';
import type { DataSource } from 'typeorm';
import { createDataSource } from '../../database/create-data-source.js';
import { readDatabaseUrl } from '../../settings/database-url.js';
import { SettingsError } from '../../settings/settings-error.js';
import { loadSeedPlaces } from '../load-seed-places.js';
import { readSeedPlaces } from '../read-seed-places.js';
import { ImportError } from './import-error.js';
import { formatProgress, formatSummary, type ImportSummary } from './import-summary.js';
import { type ImportListener, PlaceImporter } from './place-importer.js';

const USAGE = 'Usage: npm run places:import -- FILE.geojsonseq|FILE.txt (see docs/places.md)';
const PROGRESS_INTERVAL_MS = 2000;

const createConsoleListener = (): ImportListener => {
  let nextProgressAtMs = 0;
  return {
    onProgress: (summary: ImportSummary): void => {
      if (Date.now() >= nextProgressAtMs) {
        nextProgressAtMs = Date.now() + PROGRESS_INTERVAL_MS;
        console.error(formatProgress(summary));
      }
    },
    // A JSON syntax error quotes the line, whose control characters a terminal would interpret.
    onMalformedLine: (lineNumber: number, message: string): void =>
      console.error(`line ${lineNumber}: ${message.replaceAll(/\p{Control}/gu, '?')}`),
  };
};

const connectToDatabase = (): Promise<DataSource> =>
  createDataSource(readDatabaseUrl(process.env))
    .initialize()
    .catch((error: unknown) => {
      throw new SettingsError(`cannot connect to DATABASE_URL: ${String(error)}`);
    });

const runImport = async ([filePath, ...extraArguments]: string[]): Promise<void> => {
  if (!filePath || filePath.startsWith('-') || extraArguments.length > 0) {
    throw new ImportError(USAGE);
  }
  const dataSource = await connectToDatabase();
  try {
    if (await dataSource.showMigrations()) {
      throw new ImportError('the database has pending migrations: run `npm run migration:run` first');
    }
    await loadSeedPlaces(dataSource, readSeedPlaces());
    // npm runs a script in the package directory, and puts the caller's directory in INIT_CWD.
    const absolutePath = resolve(process.env.INIT_CWD ?? '.', filePath);
    const summary = await new PlaceImporter(dataSource, createConsoleListener()).importFile(absolutePath);
    console.log(formatSummary(summary));
    process.exitCode = summary.malformedCount > 0 ? 1 : 0;
  } finally {
    await dataSource.destroy();
  }
};

try {
  await runImport(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof ImportError || error instanceof SettingsError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}

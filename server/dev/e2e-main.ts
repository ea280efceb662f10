import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exitOnSettingsError } from '../src/settings/settings-error.js';
import { dropDatabase, generateTestDatabaseUrl } from './database.js';
import { startDevServer } from './dev-server.js';
import { loadRootEnvFile } from './load-env-file.js';
import { LOOPBACK_HOST } from './network.js';

/** Runs the dev server for the browser tests, on a database and a storage directory that are removed at exit. */
const runTemporaryServer = async (): Promise<void> => {
  // The listeners are never removed: npm forwards a signal that the process group has already received.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const databaseUrl = generateTestDatabaseUrl();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'pochade-e2e-'));
  try {
    const app = await startDevServer({
      DATABASE_URL: databaseUrl,
      HOST: LOOPBACK_HOST,
      PORT: process.env.PORT,
      STORAGE_DIRECTORY: storageDirectory,
    });
    await stopSignal;
    await app.close();
  } finally {
    await rm(storageDirectory, { recursive: true });
    await dropDatabase(databaseUrl);
  }
};

loadRootEnvFile();
await runTemporaryServer().catch(exitOnSettingsError);
// The SMTP and inbox servers would keep the process alive.
process.exit();

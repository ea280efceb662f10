import { readDevDatabaseUrl, runMaintenanceQuery } from '../../dev/database.js';
import { loadRootEnvFile } from '../../dev/load-env-file.js';
import { exitOnSettingsError } from '../../src/settings/settings-error.js';

/** Stops the run with one message when PostgreSQL is unreachable, before every test file fails separately. */
export const setup = async (): Promise<void> => {
  loadRootEnvFile();
  try {
    await runMaintenanceQuery(readDevDatabaseUrl(), 'SELECT 1');
  } catch (error) {
    exitOnSettingsError(error);
  }
};

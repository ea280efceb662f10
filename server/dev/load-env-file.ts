import { existsSync } from 'node:fs';

const ROOT_ENV_FILE = new URL('../../.env', import.meta.url);

/** Variables that are already set take precedence over the file. */
export const loadRootEnvFile = (): void => {
  if (existsSync(ROOT_ENV_FILE)) {
    process.loadEnvFile(ROOT_ENV_FILE);
  }
};

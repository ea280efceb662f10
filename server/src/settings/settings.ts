import type { LevelWithSilent } from 'pino';
import { z } from 'zod';
import { readDatabaseUrl } from './database-url.js';
import { parseEnvironment } from './parse-environment.js';
import { readStorageSettings, type StorageSettings } from './storage-settings.js';

/** The injection token of `Settings`. */
export const SETTINGS = Symbol('SETTINGS');

export type Settings = {
  databaseUrl: string;
  host: string;
  port: number;
  /** Has no trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  storage: StorageSettings;
  googleMapsApiKey: string | undefined;
  trustedProxyCount: number;
  logLevel: LevelWithSilent;
};

export const DEFAULT_PORT = 3000;
const MAX_PORT = 65_535;

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(DEFAULT_PORT),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  TRUST_PROXY: z.coerce.number({ error: 'expected the number of reverse proxies' }).int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const readSettings = (environment: NodeJS.ProcessEnv): Settings => {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: readDatabaseUrl(environment),
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    storage: readStorageSettings(environment),
    googleMapsApiKey: variables.GOOGLE_MAPS_API_KEY,
    trustedProxyCount: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
  };
};

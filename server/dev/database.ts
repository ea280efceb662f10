import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createDataSource } from '../src/database/create-data-source.js';
import { readDatabaseUrl } from '../src/settings/database-url.js';
import { SettingsError } from '../src/settings/settings-error.js';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/pochade';
const MAINTENANCE_DATABASE = 'postgres';

export const readDevDatabaseUrl = (env = process.env): string =>
  readDatabaseUrl({ ...env, DATABASE_URL: env.DATABASE_URL || DEFAULT_DATABASE_URL });

const getDatabaseName = (databaseUrl: string): string => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const replaceDatabaseName = (databaseUrl: string, databaseName: string): string => {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
};

/** Returns the URL of a uniquely named database on the PostgreSQL server of DATABASE_URL. */
export const generateTestDatabaseUrl = (): string =>
  replaceDatabaseName(readDevDatabaseUrl(), `pochade_test_${randomBytes(8).toString('hex')}`);

const describeConnectionError = (error: unknown): string => {
  // Node reports one error for each address of the host.
  const firstError: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return firstError instanceof Error ? firstError.message : String(firstError);
};

/** Runs one statement on the PostgreSQL server of `databaseUrl`, whose own database need not exist. */
export const runMaintenanceQuery = async (
  databaseUrl: string,
  sql: string,
  values: string[] = [],
): Promise<pg.QueryResult> => {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    throw new SettingsError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${describeConnectionError(error)}). Start it, or set DATABASE_URL.`,
    );
  } finally {
    await client.end();
  }
};

/** Creates the database of `databaseUrl` if it is missing, and runs the pending migrations. */
export const prepareDatabase = async (databaseUrl: string): Promise<void> => {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  const dataSource = await createDataSource(databaseUrl).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
};

export const dropDatabase = async (databaseUrl: string): Promise<void> => {
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
};

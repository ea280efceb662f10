import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { TEST_TIMEOUT_MS } from './timeout.js';

const POLL_INTERVAL_MS = 50;

export type TableLock = {
  /** Resolves when another connection is waiting to write to the table. */
  waitForBlockedWrite: () => Promise<void>;
  /** Terminates every other connection to the database, and resolves when they have closed. */
  terminateOtherConnections: () => Promise<void>;
  release: () => Promise<void>;
};

/** Blocks writes to `tableName`, which holds a request at a known point inside its transaction. */
export const lockTable = async (databaseUrl: string, tableName: string): Promise<TableLock> => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${pg.escapeIdentifier(tableName)} IN SHARE MODE`);
  const hasBlockedWrite = async (): Promise<boolean> => {
    const { rows } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rows.length > 0;
  };

  return {
    waitForBlockedWrite: async () => {
      while (!(await hasBlockedWrite())) {
        await setTimeout(POLL_INTERVAL_MS);
      }
    },
    terminateOtherConnections: async () => {
      await client.query(`SELECT pg_terminate_backend(pid, ${TEST_TIMEOUT_MS}) FROM pg_stat_activity
        WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
    },
    release: () => client.end(),
  };
};

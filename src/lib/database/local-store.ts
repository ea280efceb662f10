import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { DatabaseConnection } from "@/lib/services/storage.types";
import { runTransaction } from "./transaction";

export type Database = SqliteRemoteDatabase;

/** "background" marks the writes of the sync engine and the photo queues. */
type WriteOrigin = "user" | "background";

type StoreChange = { tableNames: string[]; origin: WriteOrigin };

/**
 * Serialised access to one account's database. A callback holds the only connection, so it must
 * neither call the store again nor wait for the network.
 */
export type LocalStore = {
  read: <T>(query: (db: Database) => Promise<T>) => Promise<T>;
  /** Runs `mutate` in one transaction, then tells subscribers which tables it wrote. */
  write: <T>(mutate: (db: Database) => Promise<T>, origin?: WriteOrigin) => Promise<T>;
  subscribe: (listener: (change: StoreChange) => void) => () => void;
  close: () => Promise<void>;
};

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

export const createLocalStore = (connection: DatabaseConnection): LocalStore => {
  const mutex = new Mutex();
  const listeners = new Set<(change: StoreChange) => void>();
  const writtenTableNames = new Set<string>();

  const db = drizzle(async (sql, params, method) => {
    const writtenTableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (writtenTableName !== undefined) {
      writtenTableNames.add(writtenTableName);
    }
    if (method === "get") {
      throw new Error(`.get() is unsupported, use .limit(1): ${sql}`);
    }
    return { rows: await connection.runStatement(sql, params) };
  });

  const publishChange = (origin: WriteOrigin): void => {
    if (writtenTableNames.size === 0) {
      return;
    }
    for (const listener of listeners) {
      listener({ tableNames: [...writtenTableNames], origin });
    }
  };

  return {
    read: (query) => mutex.runExclusive(() => query(db)),
    write: (mutate, origin = "user") =>
      mutex.runExclusive(async () => {
        writtenTableNames.clear();
        const result = await runTransaction(connection, () => mutate(db));
        publishChange(origin);
        return result;
      }),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
};

import Sqlite from "better-sqlite3";
import type { DatabaseConnection, DatabaseService } from "@/lib/services/storage.types";

/** Real SQLite in memory. A database outlives its connections, as a file would. */
export class InMemoryDatabases implements DatabaseService {
  /** When true, every insert and update fails as it does on a full disk. */
  isDiskFull = false;

  private readonly databases = new Map<string, Sqlite.Database>();

  async openDatabase(name: string): Promise<DatabaseConnection> {
    const database = this.databases.get(name) ?? new Sqlite(":memory:");
    this.databases.set(name, database);
    let isOpen = true;
    const assertOpen = (): void => {
      if (!isOpen) {
        throw new Error(`connection to database ${name} is closed`);
      }
    };

    return {
      runStatement: async (sql, params) => {
        assertOpen();
        const statement = database.prepare<unknown[], unknown[]>(sql);
        if (this.isDiskFull && !statement.readonly) {
          throw new Error("database or disk is full");
        }
        if (statement.reader) {
          return statement.raw().all(params);
        }
        statement.run(params);
        return [];
      },
      runScript: async (sql) => {
        assertOpen();
        database.exec(sql);
      },
      close: async () => {
        isOpen = false;
      },
    };
  }

  async deleteDatabase(name: string): Promise<void> {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }

  listDatabaseNames(): string[] {
    return [...this.databases.keys()];
  }
}

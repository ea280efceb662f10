import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { DatabaseService } from "@/lib/services/storage.types";

// Holds an account of 5,000 sessions. With the default 2 MB, its joins read each page many times.
const MAX_CACHE_KIB = 32_768;

export const databases: DatabaseService = {
  openDatabase: async (name) => {
    const database = await openDatabaseAsync(name);
    await database.execAsync(`PRAGMA journal_mode = WAL; PRAGMA cache_size = -${MAX_CACHE_KIB}`);

    return {
      runStatement: async (sql, params) => {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync(params);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      runScript: (sql) => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },

  deleteDatabase: (name) => deleteDatabaseAsync(name),
};

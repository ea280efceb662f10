import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { DatabaseService } from "@/lib/services/storage.types";

export const databases: DatabaseService = {
  openDatabase: async (name) => {
    const database = await openDatabaseAsync(name);
    await database.execAsync("PRAGMA journal_mode = WAL");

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

import type { DatabaseService } from "@/lib/services/storage.types";
import { createLocalStore, type LocalStore } from "./local-store";
import { applyMigrations } from "./migrate";
import migrationScripts from "./migrations/scripts.json";

const getDatabaseName = (userId: string): string => `${userId}.db`;

export const openAccountDatabase = async (
  databases: DatabaseService,
  userId: string,
): Promise<LocalStore> => {
  const connection = await databases.openDatabase(getDatabaseName(userId));
  try {
    await applyMigrations(connection, migrationScripts);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createLocalStore(connection);
};

export const deleteAccountDatabase = (databases: DatabaseService, userId: string): Promise<void> =>
  databases.deleteDatabase(getDatabaseName(userId));

import type { DatabaseConnection } from "@/lib/services/storage.types";

export const runTransaction = async <T>(
  connection: DatabaseConnection,
  work: () => Promise<T>,
): Promise<T> => {
  await connection.runScript("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.runScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails; `error` is the cause.
    await Promise.allSettled([connection.runScript("ROLLBACK")]);
    throw error;
  }
};

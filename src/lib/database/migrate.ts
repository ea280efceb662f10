import type { DatabaseConnection } from "@/lib/services/storage.types";
import { runTransaction } from "./transaction";

/** Applies the scripts that the database lacks. `PRAGMA user_version` counts the applied ones. */
export const applyMigrations = async (
  connection: DatabaseConnection,
  migrationScripts: string[],
): Promise<void> => {
  const [versionRow] = await connection.runStatement("PRAGMA user_version", []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrationScripts.length) {
    throw new Error(
      `database user_version ${appliedCount} exceeds the migration count ${migrationScripts.length}`,
    );
  }

  for (const [index, script] of migrationScripts.entries()) {
    if (index >= appliedCount) {
      await runTransaction(connection, async () => {
        await connection.runScript(script);
        await connection.runScript(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
};

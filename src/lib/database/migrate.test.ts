import { InMemoryDatabases } from "@test/fakes/InMemoryDatabases";
import { applyMigrations } from "./migrate";

const FIRST_SCRIPT = "CREATE TABLE notes (body text); INSERT INTO notes VALUES ('kept');";
const SECOND_SCRIPT = "ALTER TABLE notes ADD COLUMN rank integer DEFAULT 1;";

const openConnection = () => new InMemoryDatabases().openDatabase("test.db");

it("applies only the new scripts and keeps the stored rows", async () => {
  const connection = await openConnection();
  await applyMigrations(connection, [FIRST_SCRIPT]);

  await applyMigrations(connection, [FIRST_SCRIPT, SECOND_SCRIPT]);

  expect(await connection.runStatement("SELECT * FROM notes", [])).toEqual([["kept", 1]]);
});

it("rolls back a script that fails part-way", async () => {
  const connection = await openConnection();

  const migration = applyMigrations(connection, [FIRST_SCRIPT, "DELETE FROM notes; INVALID;"]);

  await expect(migration).rejects.toMatchObject({ code: "SQLITE_ERROR" });
  expect(await connection.runStatement("SELECT * FROM notes", [])).toEqual([["kept"]]);
});

it("refuses a database from a later release", async () => {
  const connection = await openConnection();
  await applyMigrations(connection, [FIRST_SCRIPT, SECOND_SCRIPT]);

  const migration = applyMigrations(connection, [FIRST_SCRIPT]);

  await expect(migration).rejects.toThrow("user_version 2 exceeds the migration count 1");
});

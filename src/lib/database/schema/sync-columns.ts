import { integer, text } from "drizzle-orm/sqlite-core";

export const syncColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  deleted: integer({ mode: "boolean" }).notNull(),
  /** True from a local write until the server acknowledges it. */
  isPending: integer({ mode: "boolean" }).notNull(),
  /** The server's reason for rejecting the pending version. */
  syncError: text(),
};

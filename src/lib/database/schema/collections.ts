import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import { syncColumns } from "./sync-columns";

export const collections = sqliteTable("collections", {
  ...syncColumns,
  name: text().notNull(),
  createdAt: text().notNull(),
});

import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import { syncColumns } from "./sync-columns";

export const achievements = sqliteTable("achievements", {
  ...syncColumns,
  earnedAt: text().notNull(),
});

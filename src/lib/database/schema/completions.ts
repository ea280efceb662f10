import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { syncColumns } from "./sync-columns";

export const completions = sqliteTable(
  "completions",
  {
    ...syncColumns,
    challengeId: text().notNull(),
    sessionId: text().notNull(),
    completedAt: text().notNull(),
  },
  (table) => [index("completions_pending").on(table.isPending)],
);

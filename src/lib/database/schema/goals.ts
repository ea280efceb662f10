import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { GoalTargetUnit, GoalType } from "@/domain/records/goal";
import { syncColumns } from "./sync-columns";

export const goals = sqliteTable("goals", {
  ...syncColumns,
  type: text().$type<GoalType>().notNull(),
  target: integer().notNull(),
  targetUnit: text().$type<GoalTargetUnit>().notNull(),
  endsOn: text(),
  archivedAt: text(),
  createdAt: text().notNull(),
});

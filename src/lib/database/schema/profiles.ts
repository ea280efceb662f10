import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Medium } from "@/domain/records/medium";
import type { UnitSystem } from "@/domain/records/profile";
import { syncColumns } from "./sync-columns";

export const profiles = sqliteTable("profiles", {
  ...syncColumns,
  displayName: text().notNull(),
  media: text({ mode: "json" }).$type<Medium[]>().notNull(),
  reminderTime: text(),
  timezone: text().notNull(),
  unitSystem: text().$type<UnitSystem>().notNull(),
  artistStatement: text().notNull(),
  onboardedAt: text().notNull(),
});

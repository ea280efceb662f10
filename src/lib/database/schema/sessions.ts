import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Medium } from "@/domain/records/medium";
import type { SessionDraft, SessionSetting } from "@/domain/records/session";
import { syncColumns } from "./sync-columns";

const sessionColumns = {
  startedAt: text().notNull(),
  pausedSeconds: integer().notNull(),
  utcOffsetMinutes: integer().notNull(),
  title: text(),
  medium: text().$type<Medium>().notNull(),
  themes: text({ mode: "json" }).$type<string[]>().notNull(),
  palette: text({ mode: "json" }).$type<string[]>().notNull(),
  notes: text().notNull(),
  spotId: text(),
  setting: text().$type<SessionSetting>().notNull(),
  lat: real(),
  lng: real(),
  challengeId: text(),
};

export const sessions = sqliteTable(
  "sessions",
  {
    ...syncColumns,
    ...sessionColumns,
    endedAt: text().notNull(),
    durationMin: integer().notNull(),
  },
  (table) => [
    index("sessions_pending").on(table.isPending),
    index("sessions_started_at").on(table.startedAt, table.id),
    index("sessions_spot").on(table.spotId, table.startedAt),
  ],
);

export const sessionDrafts = sqliteTable("session_drafts", {
  id: text().primaryKey(),
  origin: text().$type<SessionDraft["origin"]>().notNull().unique(),
  ...sessionColumns,
  pausedAt: text(),
  endedAt: text(),
});

import { index, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { SpotType } from "@/domain/records/spot";
import { syncColumns } from "./sync-columns";

export const spots = sqliteTable(
  "spots",
  {
    ...syncColumns,
    name: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    type: text().$type<SpotType>().notNull(),
    notes: text().notNull(),
    externalPlaceId: text(),
    createdAt: text().notNull(),
  },
  (table) => [index("spots_pending").on(table.isPending)],
);

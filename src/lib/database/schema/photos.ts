import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { PhotoType, UploadFailure, UploadState } from "@/domain/records/photo";
import { syncColumns } from "./sync-columns";

export const photos = sqliteTable(
  "photos",
  {
    ...syncColumns,
    sessionId: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    takenAt: text().notNull(),
    photoType: text().$type<PhotoType>().notNull(),
    sessionOrder: text().notNull(),
    inPortfolio: integer({ mode: "boolean" }).notNull(),
    portfolioOrder: text(),
    artworkTitle: text(),
    artworkSurface: text(),
    artworkDimensions: text(),
    collectionIds: text({ mode: "json" }).$type<string[]>().notNull(),
    storageKey: text(),
    // The columns below never leave the device.
    filePath: text(),
    thumbnailPath: text(),
    uploadState: text().$type<UploadState>().notNull().default("pending"),
    uploadFailureCount: integer().notNull().default(0),
    uploadFailure: text().$type<UploadFailure>(),
    nextUploadAt: text(),
  },
  (table) => [
    index("photos_pending").on(table.isPending),
    index("photos_session").on(table.sessionId, table.sessionOrder),
    index("photos_portfolio").on(table.inPortfolio, table.portfolioOrder, table.id),
    index("photos_upload_state").on(table.uploadState, table.filePath),
    index("photos_thumbnail_path").on(table.thumbnailPath, table.storageKey),
  ],
);

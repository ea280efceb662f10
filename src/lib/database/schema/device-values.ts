import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Small JSON values of one account that never leave the device, such as the sync cursor. */
export const deviceValues = sqliteTable("device_values", {
  key: text().primaryKey(),
  valueJson: text().notNull(),
});

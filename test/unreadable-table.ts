import { sql, type Table } from "drizzle-orm";
import { launchApp } from "./render-app";
import { createSignedInDevice } from "./test-device";

/** Opens `url` offline on a device where every read of `table` fails. */
export const renderWithUnreadableTable = async (url: string, table: Table): Promise<void> => {
  const device = await createSignedInDevice({ isOnline: false });
  await device.store.write((db) => db.run(sql`drop table ${table}`));
  await launchApp(device, url);
};

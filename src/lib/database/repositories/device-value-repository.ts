import { eq } from "drizzle-orm";
import type { Database } from "@/lib/database/local-store";
import { deviceValues } from "@/lib/database/schema/device-values";

/** Declares one value. Released apps have stored it, so a change to `T` needs a new `key`. */
export type DeviceValue<T> = { key: string; defaultValue: T };

export const readDeviceValue = async <T>(db: Database, deviceValue: DeviceValue<T>): Promise<T> => {
  const [row] = await db.select().from(deviceValues).where(eq(deviceValues.key, deviceValue.key));
  return row === undefined ? deviceValue.defaultValue : JSON.parse(row.valueJson);
};

export const writeDeviceValue = async <T>(
  db: Database,
  deviceValue: DeviceValue<T>,
  value: NoInfer<T>,
): Promise<void> => {
  const valueJson = JSON.stringify(value);
  await db
    .insert(deviceValues)
    .values({ key: deviceValue.key, valueJson })
    .onConflictDoUpdate({ target: deviceValues.key, set: { valueJson } });
};

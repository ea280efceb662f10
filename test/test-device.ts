import { FakeApi } from "@dev/fake-api/FakeApi";
import { getCredentials, saveCredentials } from "@/lib/auth/credentials";
import { PREMIUM_UNTIL } from "@/lib/billing/entitlement";
import { openAccountDatabase } from "@/lib/database/account-database";
import type { LocalStore } from "@/lib/database/local-store";
import { writeDeviceValue } from "@/lib/database/repositories/device-value-repository";
import { type SeedRecords, seedRecords, writePhotoFiles } from "./seed-records";
import { createTestServices, type TestServices } from "./test-services";

export const TEST_EMAIL = "mara@example.com";

const PREMIUM_EXPIRY = "2028-06-12T09:00:00.000Z";

export type TestDevice = { services: TestServices; api: FakeApi };

/** `store` is a second connection for assertions; the running app is not told of its writes. */
export type SignedInDevice = TestDevice & { userId: string; store: LocalStore };

export type DeviceOptions = SeedRecords & { isPremium?: boolean; isOnline?: boolean };

export const createSignedOutDevice = (api = new FakeApi()): TestDevice => ({
  api,
  services: createTestServices(api.fetch),
});

/** Returns a device whose onboarded account holds the given records, none of them synced yet. */
export const createSignedInDevice = async ({
  isPremium = false,
  isOnline = true,
  ...records
}: DeviceOptions = {}): Promise<SignedInDevice> => {
  const { api, services } = createSignedOutDevice();
  const credentials = getCredentials(api.createAccount(TEST_EMAIL));
  const userId = credentials.user.id;
  const premiumUntil = isPremium ? PREMIUM_EXPIRY : null;
  api.setPremiumUntil(TEST_EMAIL, premiumUntil);
  services.connectivity.setOnline(isOnline);
  await saveCredentials(services.credentialStore, credentials);

  const photos = await Promise.all(
    (records.photos ?? []).map((photo) => writePhotoFiles(services.files, userId, photo)),
  );
  const store = await openAccountDatabase(services.databases, userId);
  await store.write(async (db) => {
    await writeDeviceValue(db, PREMIUM_UNTIL, premiumUntil);
    await seedRecords(db, userId, { ...records, photos });
  });
  return { api, services, userId, store };
};

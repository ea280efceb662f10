import type { Profile } from "@/domain/records/profile";
import type { NewRecord, RecordPatch } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { profiles } from "@/lib/database/schema/profiles";
import { buildInsertSyncFields, buildUpdateSyncFields } from "@/lib/database/sync-fields";

export const findProfile = async (db: Database): Promise<Profile | null> => {
  const [profile] = await db.select().from(profiles).limit(1);
  return profile ?? null;
};

export const insertProfile = async (db: Database, profile: NewRecord<Profile>): Promise<void> => {
  await db.insert(profiles).values({ ...profile, ...buildInsertSyncFields() });
};

/** Stores the server's profile on a device that has none, so that it skips onboarding. */
export const restoreProfile = async (db: Database, profile: Profile): Promise<void> => {
  await db
    .insert(profiles)
    .values({ ...profile, isPending: false })
    .onConflictDoNothing();
};

export const updateProfile = async (db: Database, patch: RecordPatch<Profile>): Promise<void> => {
  await db.update(profiles).set({ ...patch, ...buildUpdateSyncFields(profiles) });
};

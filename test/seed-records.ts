import type { Collection } from "@/domain/records/collection";
import type { Goal } from "@/domain/records/goal";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Profile } from "@/domain/records/profile";
import type { Session, SessionDraft } from "@/domain/records/session";
import type { Spot } from "@/domain/records/spot";
import type { Database } from "@/lib/database/local-store";
import { insertCollection } from "@/lib/database/repositories/collection-repository";
import { insertGoal } from "@/lib/database/repositories/goal-repository";
import { insertPhoto } from "@/lib/database/repositories/photo-repository";
import { insertProfile } from "@/lib/database/repositories/profile-repository";
import { insertDraft } from "@/lib/database/repositories/session-draft-repository";
import { insertSession } from "@/lib/database/repositories/session-repository";
import { insertSpot } from "@/lib/database/repositories/spot-repository";
import { getPhotoPath } from "@/lib/photos/photo-paths";
import type { FileService } from "@/lib/services/storage.types";
import { buildJpeg } from "./builders/jpeg";
import { buildProfile } from "./builders/records";

export type SeedRecords = {
  profile?: Partial<Profile>;
  sessions?: Session[];
  drafts?: SessionDraft[];
  photos?: LocalPhoto[];
  spots?: Spot[];
  goals?: Goal[];
  collections?: Collection[];
};

export const seedRecords = async (
  db: Database,
  userId: string,
  records: SeedRecords,
): Promise<void> => {
  await insertProfile(db, buildProfile({ ...records.profile, id: userId }));
  for (const session of records.sessions ?? []) await insertSession(db, session);
  for (const draft of records.drafts ?? []) await insertDraft(db, draft);
  for (const photo of records.photos ?? []) await insertPhoto(db, photo);
  for (const spot of records.spots ?? []) await insertSpot(db, spot);
  for (const goal of records.goals ?? []) await insertGoal(db, goal);
  for (const collection of records.collections ?? []) await insertCollection(db, collection);
};

/** Returns `photo` with the paths of a small JPEG written for each of its sizes. */
export const writePhotoFiles = async (
  files: FileService,
  userId: string,
  photo: LocalPhoto,
): Promise<LocalPhoto> => {
  const filePath = getPhotoPath(userId, photo.id, "full");
  const thumbnailPath = getPhotoPath(userId, photo.id, "thumbnail");
  const bytes = buildJpeg();
  await files.writeFile(filePath, bytes);
  await files.writeFile(thumbnailPath, bytes);
  return { ...photo, filePath, thumbnailPath };
};

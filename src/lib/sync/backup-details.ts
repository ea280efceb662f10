import { count, eq, inArray } from "drizzle-orm";
import keyBy from "lodash/keyBy";
import sumBy from "lodash/sumBy";
import type { Session } from "@/domain/records/session";
import type { RecordType, RejectedRecord } from "@/lib/api/generated/types.gen";
import type { Database } from "@/lib/database/local-store";
import { photos } from "@/lib/database/schema/photos";
import { sessions } from "@/lib/database/schema/sessions";
import type { Upload } from "@/lib/photos/transfer/upload-repository";
import { isVisiblePhoto } from "@/lib/photos/transfer/visible-photo-filter";
import { RECORD_TABLES, RECORD_TYPES } from "./record-tables";
import { readUnsyncedRecords } from "./unsynced-records";

const MAX_LISTED_ROW_COUNT = 10;

export type SessionUpload = { upload: Upload; session: Session };

export type NamedRejection = RejectedRecord & { name: string | null };

/** Each list of uploads or rejections holds only its first rows. */
export type BackupDetails = {
  photoCount: number;
  backedUpPhotoCount: number;
  waitingCounts: { recordType: RecordType; recordCount: number }[];
  waitingUploads: SessionUpload[];
  failedUploads: SessionUpload[];
  rejections: NamedRejection[];
};

const attachSessions = async (db: Database, uploads: Upload[]): Promise<SessionUpload[]> => {
  const sessionIds = uploads.map(({ sessionId }) => sessionId);
  const rows = await db.select().from(sessions).where(inArray(sessions.id, sessionIds));
  const sessionsById = keyBy(rows, "id");
  return uploads.flatMap((upload) => {
    const session = sessionsById[upload.sessionId];
    return session === undefined ? [] : [{ upload, session }];
  });
};

const attachName = async (db: Database, rejection: RejectedRecord): Promise<NamedRejection> => {
  const table = RECORD_TABLES[rejection.recordType];
  const [row]: { id: string; name?: string; title?: string | null }[] = await db
    .select()
    .from(table)
    .where(eq(table.id, rejection.id));
  return { ...rejection, name: row?.name ?? row?.title ?? null };
};

export const readBackupDetails = async (db: Database): Promise<BackupDetails> => {
  const { waitingRecords, waitingUploads, failedUploads, rejectedRecords } =
    await readUnsyncedRecords(db);
  const waitingCounts = RECORD_TYPES.map((recordType) => ({
    recordType,
    recordCount: waitingRecords.filter((record) => record.recordType === recordType).length,
  }));
  const stateCounts = await db
    .select({ state: photos.uploadState, photoCount: count() })
    .from(photos)
    .where(isVisiblePhoto)
    .groupBy(photos.uploadState);

  return {
    photoCount: sumBy(stateCounts, "photoCount"),
    backedUpPhotoCount: stateCounts.find(({ state }) => state === "done")?.photoCount ?? 0,
    waitingCounts: waitingCounts.filter(({ recordCount }) => recordCount > 0),
    waitingUploads: await attachSessions(db, waitingUploads.slice(0, MAX_LISTED_ROW_COUNT)),
    failedUploads: await attachSessions(db, failedUploads.slice(0, MAX_LISTED_ROW_COUNT)),
    rejections: await Promise.all(
      rejectedRecords.slice(0, MAX_LISTED_ROW_COUNT).map((rejection) => attachName(db, rejection)),
    ),
  };
};

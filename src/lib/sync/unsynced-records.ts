import differenceBy from "lodash/differenceBy";
import partition from "lodash/partition";
import unionBy from "lodash/unionBy";
import type { RecordType, RejectedRecord } from "@/lib/api/generated/types.gen";
import type { Database } from "@/lib/database/local-store";
import { listUnfinishedUploads, type Upload } from "@/lib/photos/transfer/upload-repository";
import { buildPendingFilter, RECORD_TABLES, RECORD_TYPES } from "./record-tables";

type RecordKey = { recordType: RecordType; id: string };

/** The saved work that the server lacks. */
export type UnsyncedRecords = {
  /** These are sent without the user's help. A photo waits for its record, its file or both. */
  waitingRecords: RecordKey[];
  /** The photos in `waitingRecords` whose file is waiting. */
  waitingUploads: Upload[];
  rejectedRecords: RejectedRecord[];
  failedUploads: Upload[];
};

/** `unsyncedCount` includes `failedCount`. */
export type UnsyncedCounts = { unsyncedCount: number; failedCount: number };

const formatRecordKey = ({ recordType, id }: RecordKey): string => `${recordType}/${id}`;

const getPhotoKey = ({ id }: Upload): RecordKey => ({ recordType: "photos", id });

export const readUnsyncedRecords = async (db: Database): Promise<UnsyncedRecords> => {
  const pendingRecords: RecordKey[] = [];
  const rejectedRecords: RejectedRecord[] = [];
  for (const recordType of RECORD_TYPES) {
    const table = RECORD_TABLES[recordType];
    const rows = await db
      .select({ id: table.id, reason: table.syncError })
      .from(table)
      .where(buildPendingFilter(table));
    for (const { id, reason } of rows) {
      if (reason === null) {
        pendingRecords.push({ recordType, id });
      } else {
        rejectedRecords.push({ recordType, id, reason });
      }
    }
  }

  const uploads = await listUnfinishedUploads(db);
  const [failedUploads, waitingUploads] = partition(
    uploads,
    ({ uploadState }) => uploadState === "failed",
  );
  const waitingRecords = differenceBy(
    unionBy(pendingRecords, waitingUploads.map(getPhotoKey), formatRecordKey),
    failedUploads.map(getPhotoKey),
    formatRecordKey,
  );
  return { waitingRecords, waitingUploads, rejectedRecords, failedUploads };
};

export const countUnsyncedRecords = (records: UnsyncedRecords): UnsyncedCounts => {
  const failedCount = records.rejectedRecords.length + records.failedUploads.length;
  return { unsyncedCount: records.waitingRecords.length + failedCount, failedCount };
};

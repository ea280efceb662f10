import { randomUUID } from "node:crypto";
import { z } from "zod";
import type { SyncedRecord, Timestamp } from "@/domain/records/synced-record";
import type {
  ChallengeCompletion,
  Changes,
  Collection,
  EarnedAchievement,
  Goal,
  Photo,
  Profile,
  PullResult,
  PushedChanges,
  PushResult,
  RecordType,
  RejectedRecord,
  Session,
  Spot,
  User,
} from "@/lib/api/generated/types.gen";
import { FakeRecordTable } from "./FakeRecordTable";

const REVISIONS_PER_PAGE = 1000;

const timestampSchema = z.iso.datetime();

/** Everything that the fake API stores for one user. */
export class FakeAccount {
  readonly id: string = randomUUID();
  readonly email: string;
  readonly createdAt = new Date().toISOString();
  readonly tokens = new Set<string>();
  /** Uploaded bytes by photo id. Both sizes are served from them. */
  readonly photoFiles = new Map<string, Uint8Array<ArrayBuffer>>();
  /** A push rejects each record whose id is a key, with the value as its reason. */
  readonly rejectionReasons = new Map<string, string>();
  password: string | null = null;
  premiumUntil: Timestamp | null = null;

  private revision = 0;
  private readonly profiles = this.createTable<Profile>();
  readonly sessions = this.createTable<Session>();
  readonly photos = this.createTable<Photo>();
  readonly spots = this.createTable<Spot>();
  readonly goals = this.createTable<Goal>();
  readonly collections = this.createTable<Collection>();
  readonly completions = this.createTable<ChallengeCompletion>();
  readonly achievements = this.createTable<EarnedAchievement>();

  constructor(email: string) {
    this.email = email;
  }

  getUser(): User {
    const { id, email, createdAt, premiumUntil } = this;
    const profile = this.profiles.findRecord(id) ?? null;
    return { id, email, createdAt, premiumUntil, hasPassword: this.password !== null, profile };
  }

  getRecords(since?: number, cursor?: number): Changes {
    return {
      profile: this.profiles.listRecords(since, cursor)[0] ?? null,
      sessions: this.sessions.listRecords(since, cursor),
      photos: this.photos.listRecords(since, cursor),
      spots: this.spots.listRecords(since, cursor),
      goals: this.goals.listRecords(since, cursor),
      collections: this.collections.listRecords(since, cursor),
      completions: this.completions.listRecords(since, cursor),
      achievements: this.achievements.listRecords(since, cursor),
    };
  }

  pullChanges(since: number): PullResult {
    const cursor = Math.min(since + REVISIONS_PER_PAGE, this.revision);
    return { changes: this.getRecords(since, cursor), cursor, hasMore: cursor < this.revision };
  }

  pushChanges(pushed: PushedChanges): PushResult {
    const rejected: RejectedRecord[] = [];
    const selectValid = <T extends SyncedRecord>(recordType: RecordType, records: T[] = []): T[] =>
      records.filter((record) => {
        const reason = this.findRejectionReason(record);
        if (reason !== undefined) {
          rejected.push({ recordType, id: record.id, reason });
        }
        return reason === undefined;
      });

    const profiles = pushed.profile ? [pushed.profile] : [];
    const photos = pushed.photos?.map((photo) => ({
      ...photo,
      storageKey: this.photos.findRecord(photo.id)?.storageKey ?? null,
    }));
    const changes = {
      profile: this.profiles.mergeRecords(selectValid("profile", profiles))[0] ?? null,
      sessions: this.sessions.mergeRecords(selectValid("sessions", pushed.sessions)),
      photos: this.photos.mergeRecords(selectValid("photos", photos)),
      spots: this.spots.mergeRecords(selectValid("spots", pushed.spots)),
      goals: this.goals.mergeRecords(selectValid("goals", pushed.goals)),
      collections: this.collections.mergeRecords(selectValid("collections", pushed.collections)),
      completions: this.completions.mergeRecords(selectValid("completions", pushed.completions)),
      achievements: this.achievements.mergeRecords(
        selectValid("achievements", pushed.achievements),
      ),
    };
    return { changes, rejected };
  }

  /** Returns the storage key, or null when the photo's record has not been pushed. */
  storePhotoFile(photoId: string, bytes: Uint8Array<ArrayBuffer>): string | null {
    const photo = this.photos.findRecord(photoId);
    if (photo === undefined) {
      return null;
    }
    if (photo.storageKey !== null) {
      return photo.storageKey;
    }
    const storageKey = `${this.id}/${photoId}`;
    this.photoFiles.set(photoId, bytes);
    this.photos.writeRecord({ ...photo, storageKey });
    return storageKey;
  }

  private createTable<T extends SyncedRecord>(): FakeRecordTable<T> {
    return new FakeRecordTable<T>(() => ++this.revision);
  }

  private findRejectionReason({ id, updatedAt }: SyncedRecord): string | undefined {
    return timestampSchema.safeParse(updatedAt).success
      ? this.rejectionReasons.get(id)
      : "updatedAt: Invalid ISO datetime";
  }
}

import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import type { Piece } from "@/domain/portfolio/piece";
import type { Collection } from "@/domain/records/collection";
import type { Goal } from "@/domain/records/goal";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Profile } from "@/domain/records/profile";
import type { Session, SessionDraft } from "@/domain/records/session";
import type { Spot } from "@/domain/records/spot";
import type { SyncedRecord } from "@/domain/records/synced-record";

const CREATED_AT = "2027-01-04T09:00:00.000Z";

const buildSyncedRecord = (): SyncedRecord => ({
  id: randomUUID(),
  updatedAt: CREATED_AT,
  deleted: false,
});

const SESSION_DEFAULTS = {
  pausedSeconds: 0,
  utcOffsetMinutes: 60,
  title: null,
  medium: "watercolour",
  themes: [],
  palette: [],
  notes: "",
  spotId: null,
  setting: "outdoor",
  lat: null,
  lng: null,
  challengeId: null,
} satisfies Partial<Session>;

export const buildProfile = (overrides: Partial<Profile> = {}): Profile => ({
  ...buildSyncedRecord(),
  displayName: "Mara",
  media: ["oil", "watercolour"],
  reminderTime: null,
  timezone: "Europe/London",
  unitSystem: "metric",
  artistStatement: "",
  onboardedAt: CREATED_AT,
  ...overrides,
});

/** `endedAt` follows from `startedAt` and `durationMin` unless it is overridden. */
export const buildSession = (overrides: Partial<Session> = {}): Session => {
  const { startedAt = "2027-06-11T08:00:00.000Z", durationMin = 30 } = overrides;
  return {
    ...buildSyncedRecord(),
    ...SESSION_DEFAULTS,
    startedAt,
    endedAt: addMinutes(startedAt, durationMin).toISOString(),
    durationMin,
    ...overrides,
  };
};

export const buildDraft = (overrides: Partial<SessionDraft> = {}): SessionDraft => ({
  ...SESSION_DEFAULTS,
  id: randomUUID(),
  origin: "timer",
  startedAt: "2027-06-12T08:30:00.000Z",
  pausedAt: null,
  endedAt: null,
  ...overrides,
});

export const buildPhoto = (overrides: Partial<LocalPhoto> = {}): LocalPhoto => ({
  ...buildSyncedRecord(),
  sessionId: randomUUID(),
  width: 2048,
  height: 1536,
  takenAt: "2027-06-11T08:10:00.000Z",
  photoType: "progress",
  sessionOrder: "a0",
  inPortfolio: false,
  portfolioOrder: null,
  artworkTitle: null,
  artworkSurface: null,
  artworkDimensions: null,
  collectionIds: [],
  storageKey: null,
  filePath: null,
  thumbnailPath: null,
  uploadState: "pending",
  ...overrides,
});

export const buildSpot = (overrides: Partial<Spot> = {}): Spot => ({
  ...buildSyncedRecord(),
  name: "Harbour wall",
  lat: 38.7,
  lng: -9.15,
  type: "waterfront",
  notes: "",
  externalPlaceId: null,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildGoal = (overrides: Partial<Goal> = {}): Goal => ({
  ...buildSyncedRecord(),
  type: "sessionsPerWeek",
  target: 3,
  targetUnit: "count",
  endsOn: null,
  archivedAt: null,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildCollection = (overrides: Partial<Collection> = {}): Collection => ({
  ...buildSyncedRecord(),
  name: "Coast",
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildPiece = (overrides: Partial<Piece> = {}): Piece => ({
  ...buildPhoto({ inPortfolio: true, portfolioOrder: "a0" }),
  session: buildSession(),
  spotName: null,
  ...overrides,
});

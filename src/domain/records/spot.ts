import type { SyncedRecord, Timestamp } from "./synced-record";

export const MAX_SPOT_NAME_LENGTH = 60;
export const MAX_SPOT_NOTES_LENGTH = 2000;

export const SPOT_TYPES = [
  "park",
  "garden",
  "viewpoint",
  "waterfront",
  "urban",
  "home",
  "studio",
  "other",
] as const;

export type SpotType = (typeof SPOT_TYPES)[number];

export type Coordinates = { lat: number; lng: number };

export type Spot = SyncedRecord &
  Coordinates & {
    name: string;
    type: SpotType;
    notes: string;
    /** The id of the discovered place that this spot was saved from. */
    externalPlaceId: string | null;
    createdAt: Timestamp;
  };

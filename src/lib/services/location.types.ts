import type { Coordinates } from "@/domain/records/spot";

export type Position = Coordinates & {
  /** Large when the user allows only an approximate location; null when it is unknown. */
  accuracyMeters: number | null;
};

export type LocationService = {
  /** Never prompts. Rejects when no position is available, and may never settle. */
  getCurrentPosition: () => Promise<Position>;
};

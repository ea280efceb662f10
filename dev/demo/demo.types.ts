import type { Goal } from "@/domain/records/goal";
import type { Photo } from "@/domain/records/photo";
import type { Profile } from "@/domain/records/profile";
import type { Session } from "@/domain/records/session";
import type { Spot } from "@/domain/records/spot";

type DemoPiece = Pick<Photo, "artworkSurface" | "artworkDimensions"> & {
  collectionName?: string;
};

export type DemoSession = Pick<
  Session,
  "title" | "medium" | "durationMin" | "themes" | "palette"
> & {
  daysAgo: number;
  /** Local time; 8.5 is 08:30. */
  startHour: number;
  spotName?: string;
  notes?: string;
  challengeId?: string;
  /** Files in art/, without their extension. The last one is the finished work. */
  artNames?: string[];
  /** Puts the finished work in the portfolio. */
  piece?: DemoPiece;
};

export type DemoAccount = {
  email: string;
  isPremium: boolean;
  profile: Pick<Profile, "displayName" | "media" | "artistStatement">;
  spots: Pick<Spot, "name" | "type" | "lat" | "lng" | "notes">[];
  goals: Pick<Goal, "type" | "target" | "targetUnit">[];
  sessions: DemoSession[];
};

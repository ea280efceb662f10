import isEqual from "lodash/isEqual";
import type { Medium } from "@/domain/records/medium";
import { MEDIA } from "@/domain/records/medium";
import type { Session, SessionDraft, SessionSetting } from "@/domain/records/session";
import type { SpotType } from "@/domain/records/spot";
import { getUtcOffsetMinutes } from "@/domain/time/local-date";
import { buildPastTimes } from "./session-times";

export type DraftDefaults = Pick<SessionDraft, "medium" | "setting">;

const INDOOR_SPOT_TYPES: SpotType[] = ["home", "studio"];

const BLANK_FIELDS = {
  title: null,
  themes: [],
  palette: [],
  notes: "",
  spotId: null,
  lat: null,
  lng: null,
  challengeId: null,
  pausedAt: null,
} satisfies Partial<SessionDraft>;

export const getDraftDefaults = (
  latestSession: Session | undefined,
  userMedia: Medium[],
): DraftDefaults => ({
  medium: latestSession?.medium ?? userMedia[0] ?? MEDIA[0],
  setting: latestSession?.setting ?? "indoor",
});

export const getSpotSetting = (spotType: SpotType): SessionSetting =>
  INDOOR_SPOT_TYPES.includes(spotType) ? "indoor" : "outdoor";

export const createTimerDraft = (id: string, defaults: DraftDefaults, now: Date): SessionDraft => ({
  ...BLANK_FIELDS,
  ...defaults,
  id,
  origin: "timer",
  startedAt: now.toISOString(),
  endedAt: null,
  pausedSeconds: 0,
  utcOffsetMinutes: getUtcOffsetMinutes(now),
});

export const createPastDraft = (id: string, defaults: DraftDefaults, now: Date): SessionDraft => ({
  ...BLANK_FIELDS,
  ...defaults,
  ...buildPastTimes(now),
  id,
  origin: "past",
});

export const isDraftBlank = (draft: SessionDraft): boolean =>
  isEqual(draft, { ...draft, ...BLANK_FIELDS });

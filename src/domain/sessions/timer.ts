import { differenceInSeconds } from "date-fns/differenceInSeconds";
import type { SessionDraft } from "@/domain/records/session";
import type { Timestamp } from "@/domain/records/synced-record";
import { calculateActiveSeconds, findTimesError } from "./session-times";

type TimerState = "running" | "paused" | "ended";

export type EndedDraft = SessionDraft & { endedAt: Timestamp };

export const isDraftEnded = (draft: SessionDraft): draft is EndedDraft => draft.endedAt !== null;

export const getTimerState = (draft: SessionDraft): TimerState => {
  if (draft.endedAt !== null) {
    return "ended";
  }
  return draft.pausedAt === null ? "running" : "paused";
};

export const pauseTimer = (draft: SessionDraft, now: Date): SessionDraft =>
  getTimerState(draft) === "running" ? { ...draft, pausedAt: now.toISOString() } : draft;

export const resumeTimer = (draft: SessionDraft, now: Date): SessionDraft => {
  if (draft.pausedAt === null) {
    return draft;
  }
  const pauseSeconds = Math.max(0, differenceInSeconds(now, draft.pausedAt));
  return { ...draft, pausedAt: null, pausedSeconds: draft.pausedSeconds + pauseSeconds };
};

/** A paused timer ends at `pausedAt`, since no time was counted after it. */
export const endTimer = (draft: SessionDraft, now: Date): EndedDraft => ({
  ...draft,
  pausedAt: null,
  endedAt: draft.endedAt ?? draft.pausedAt ?? now.toISOString(),
});

/** Undoes `endTimer`. The time since the end counts as a pause. */
export const reopenTimer = (draft: EndedDraft): SessionDraft => ({
  ...draft,
  pausedAt: draft.endedAt,
  endedAt: null,
});

export const calculateElapsedSeconds = (draft: SessionDraft, now: Date): number =>
  Math.max(0, calculateActiveSeconds(endTimer(draft, now)));

/** False when the clock has moved back: such a session needs corrected times, not a discard. */
export const isTooShortToSave = (draft: SessionDraft, now: Date): boolean =>
  findTimesError(endTimer(draft, now), now) === "tooShort";

import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { PhotoType } from "@/domain/records/photo";
import { MAX_SESSION_MINUTES } from "@/domain/records/session";
import type { Timestamp } from "@/domain/records/synced-record";

/** There is nothing on the paper this early in a session, so a photo shows the subject. */
const SCENE_PERIOD_MINUTES = 3;

type PhotoContext = {
  takenAt: Timestamp;
  /** Null when the photo's session has ended. */
  timerStartedAt: Timestamp | null;
  isLastOfBatch: boolean;
};

export const selectDefaultPhotoType = ({
  takenAt,
  timerStartedAt,
  isLastOfBatch,
}: PhotoContext): PhotoType => {
  if (timerStartedAt === null) {
    return isLastOfBatch ? "finished" : "progress";
  }
  return differenceInMinutes(takenAt, timerStartedAt) < SCENE_PERIOD_MINUTES ? "scene" : "progress";
};

/** Returns null for a photo that cannot have been taken during the session. */
export const getMinutesIntoSession = (takenAt: Timestamp, startedAt: Timestamp): number | null => {
  const minutes = differenceInMinutes(takenAt, startedAt);
  return takenAt >= startedAt && minutes <= MAX_SESSION_MINUTES ? minutes : null;
};

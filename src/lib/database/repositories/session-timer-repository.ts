import type { Coordinates, Spot } from "@/domain/records/spot";
import { createTimerDraft, getSpotSetting } from "@/domain/sessions/draft";
import {
  endTimer,
  isDraftEnded,
  pauseTimer,
  reopenTimer,
  resumeTimer,
} from "@/domain/sessions/timer";
import type { Database } from "@/lib/database/local-store";
import type { DeviceValue } from "./device-value-repository";
import { readDeviceValue, writeDeviceValue } from "./device-value-repository";
import { findDraft, insertDraft, readDraftDefaults, updateDraft } from "./session-draft-repository";
import { findSpot } from "./spot-repository";

export type StartOptions = { spotId?: string; challengeId?: string };

/** "unsaved" means that an ended draft must be saved or discarded first. */
type StartOutcome = "started" | "attached" | "unsaved";

// A null spotId alone cannot tell "not detected yet" from the user's choice of no spot.
const SPOT_CHOICE_DRAFT_ID: DeviceValue<string | null> = {
  key: "spotChoiceDraftId",
  defaultValue: null,
};

/** Stores the user's own choice, which `applyDetectedSpot` then leaves alone. */
export const chooseTimerSpot = async (
  db: Database,
  draftId: string,
  spotId: string | null,
): Promise<void> => {
  await updateDraft(db, draftId, { spotId });
  await writeDeviceValue(db, SPOT_CHOICE_DRAFT_ID, draftId);
};

export const applyDetectedSpot = async (
  db: Database,
  draftId: string,
  { coordinates, spot }: { coordinates: Coordinates | null; spot: Spot | null },
): Promise<void> => {
  if (coordinates !== null) {
    await updateDraft(db, draftId, { lat: coordinates.lat, lng: coordinates.lng });
  }
  const hasUserChosen = (await readDeviceValue(db, SPOT_CHOICE_DRAFT_ID)) === draftId;
  if (spot !== null && !hasUserChosen) {
    await updateDraft(db, draftId, { spotId: spot.id });
  }
};

/** Starts a timer with the id `newDraftId`, or attaches the options to the one that exists. */
export const startTimer = async (
  db: Database,
  newDraftId: string,
  { spotId, challengeId }: StartOptions,
): Promise<StartOutcome> => {
  const existingDraft = await findDraft(db, "timer");
  if (existingDraft === null) {
    await insertDraft(db, createTimerDraft(newDraftId, await readDraftDefaults(db), new Date()));
  } else if (isDraftEnded(existingDraft)) {
    return "unsaved";
  }
  const draftId = existingDraft?.id ?? newDraftId;
  if (spotId !== undefined) {
    await chooseTimerSpot(db, draftId, spotId);
  }
  if (challengeId !== undefined) {
    await updateDraft(db, draftId, { challengeId });
  }
  return existingDraft === null ? "started" : "attached";
};

export const setTimerPaused = async (db: Database, isPaused: boolean): Promise<void> => {
  const draft = await findDraft(db, "timer");
  if (draft !== null) {
    const now = new Date();
    await updateDraft(db, draft.id, isPaused ? pauseTimer(draft, now) : resumeTimer(draft, now));
  }
};

/** Ends the timer. The type of its spot, if it has one, presets indoor or outdoor in the form. */
export const stopTimer = async (db: Database): Promise<void> => {
  const draft = await findDraft(db, "timer");
  if (draft === null) {
    return;
  }
  const spot = draft.spotId === null ? null : await findSpot(db, draft.spotId);
  const setting = spot ? getSpotSetting(spot.type) : draft.setting;
  await updateDraft(db, draft.id, { ...endTimer(draft, new Date()), setting });
};

export const undoTimerStop = async (db: Database): Promise<void> => {
  const draft = await findDraft(db, "timer");
  if (draft !== null && isDraftEnded(draft)) {
    await updateDraft(db, draft.id, reopenTimer(draft));
  }
};

import {
  buildCollection,
  buildDraft,
  buildGoal,
  buildPhoto,
  buildSession,
  buildSpot,
} from "@test/builders/records";
import { renderMapApp } from "@test/render-map";
import type { DeviceOptions, SignedInDevice, TestDevice } from "@test/test-device";
import type { SessionDraft } from "@/domain/records/session";
import type { PushedChanges } from "@/lib/api/generated/types.gen";
import { readDeviceValue } from "@/lib/database/repositories/device-value-repository";
import { sessionDrafts } from "@/lib/database/schema/sessions";
import { PREFERRED_COLOR_SCHEME } from "@/lib/settings/user-settings";
import { readPendingChanges } from "@/lib/sync/pending-changes";
import type { ColorScheme } from "@/theme/colors.constant";

export const WRITE_FAILURE_MESSAGE =
  "That was not saved. Your phone may be full: free some space and try again.";

export const SESSION = buildSession({ title: "Low tide" });
export const PIECE = buildPhoto({ sessionId: SESSION.id, inPortfolio: true, portfolioOrder: "a0" });
export const SPOT = buildSpot();
export const GOAL = buildGoal();
export const ENDED_TIMER = buildDraft({ endedAt: "2027-06-12T08:55:00.000Z" });

type StoredData = PushedChanges & { drafts: SessionDraft[]; colorScheme: ColorScheme | null };

/** Launches the app offline with one record of each type, unless `options` replaces them. */
export const renderWithRecords = (url: string, options?: DeviceOptions): Promise<SignedInDevice> =>
  renderMapApp(url, {
    isOnline: false,
    sessions: [SESSION],
    photos: [PIECE],
    spots: [SPOT],
    goals: [GOAL],
    collections: [buildCollection()],
    ...options,
  });

export const setDiskFull = ({ services }: TestDevice, isDiskFull: boolean): void => {
  services.databases.isDiskFull = isDiskFull;
  services.files.isDiskFull = isDiskFull;
};

/** On a device that has never synced, the pending records are all of them, tombstones included. */
export const readStoredData = ({ store }: SignedInDevice): Promise<StoredData> =>
  store.read(async (db) => ({
    ...(await readPendingChanges(db)),
    drafts: await db.select().from(sessionDrafts),
    colorScheme: await readDeviceValue(db, PREFERRED_COLOR_SCHEME),
  }));

import path from "node:path";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { startOfToday } from "date-fns/startOfToday";
import { subDays } from "date-fns/subDays";
import { generateNKeysBetween } from "fractional-indexing";
import uniq from "lodash/uniq";
import sharp from "sharp";
import { v5 as uuidV5 } from "uuid";
import type { SyncedRecord } from "@/domain/records/synced-record";
import { getUtcOffsetMinutes } from "@/domain/time/local-date";
import type { PushedChanges, PushedPhoto, Session } from "@/lib/api/generated/types.gen";
import type { DemoAccount, DemoSession } from "./demo.types";

const ART_DIRECTORY = "dev/demo/art";
const ACCOUNT_AGE_DAYS = 170;

type DemoPhoto = { record: PushedPhoto; filePath: string };

const getArtPath = (artName: string): string => path.join(ART_DIRECTORY, `${artName}.jpg`);

// Ids derive from names, so seeding again after an interruption creates no duplicates.
export const deriveId = (name: string): string => uuidV5(name, uuidV5.URL);

const buildRecord = (name: string): SyncedRecord => ({
  id: deriveId(name),
  updatedAt: new Date().toISOString(),
  deleted: false,
});

const getOrderKey = (index: number): string =>
  String(generateNKeysBetween(null, null, index + 1).at(-1));

const buildSession = (
  account: DemoAccount,
  session: DemoSession,
  sessionIndex: number,
): Session => {
  const startedAt = addHours(subDays(startOfToday(), session.daysAgo), session.startHour);
  const spot = account.spots.find(({ name }) => name === session.spotName);
  return {
    ...buildRecord(`session ${sessionIndex}`),
    startedAt: startedAt.toISOString(),
    endedAt: addMinutes(startedAt, session.durationMin).toISOString(),
    pausedSeconds: 0,
    durationMin: session.durationMin,
    utcOffsetMinutes: getUtcOffsetMinutes(startedAt),
    title: session.title,
    medium: session.medium,
    themes: session.themes,
    palette: session.palette,
    notes: session.notes ?? "",
    spotId: spot ? deriveId(spot.name) : null,
    setting: spot?.type === "home" ? "indoor" : "outdoor",
    lat: spot?.lat ?? null,
    lng: spot?.lng ?? null,
    challengeId: session.challengeId ?? null,
  };
};

const buildPhotos = (
  account: DemoAccount,
  demoSession: DemoSession,
  sessionIndex: number,
): Promise<DemoPhoto>[] => {
  const session = buildSession(account, demoSession, sessionIndex);
  const { artNames = [] } = demoSession;

  return artNames.map(async (artName, photoIndex) => {
    const filePath = getArtPath(artName);
    const { width, height } = await sharp(filePath).metadata();
    const elapsedFraction = (photoIndex + 1) / artNames.length;
    const isFinished = elapsedFraction === 1;
    const piece = isFinished ? demoSession.piece : undefined;
    const record: PushedPhoto = {
      ...buildRecord(`photo ${sessionIndex} ${photoIndex}`),
      sessionId: session.id,
      width,
      height,
      takenAt: addMinutes(session.startedAt, session.durationMin * elapsedFraction).toISOString(),
      photoType: isFinished ? "finished" : "progress",
      sessionOrder: getOrderKey(photoIndex),
      inPortfolio: piece !== undefined,
      portfolioOrder: piece ? getOrderKey(sessionIndex) : null,
      artworkTitle: null,
      artworkSurface: piece?.artworkSurface ?? null,
      artworkDimensions: piece?.artworkDimensions ?? null,
      collectionIds: piece?.collectionName ? [deriveId(piece.collectionName)] : [],
    };
    return { record, filePath };
  });
};

/** Returns the account's records, dated relative to today, and the file of each photo. */
export const buildDemoRecords = async (
  account: DemoAccount,
  userId: string,
): Promise<{ changes: PushedChanges; photos: DemoPhoto[] }> => {
  const createdAt = subDays(new Date(), ACCOUNT_AGE_DAYS).toISOString();
  const collectionNames = uniq(
    account.sessions.flatMap((session) => session.piece?.collectionName ?? []),
  );
  const photos = await Promise.all(
    account.sessions.flatMap((session, index) => buildPhotos(account, session, index)),
  );

  const changes: PushedChanges = {
    profile: {
      ...buildRecord("profile"),
      ...account.profile,
      id: userId,
      reminderTime: null,
      timezone: "Europe/Lisbon",
      unitSystem: "metric",
      onboardedAt: createdAt,
    },
    spots: account.spots.map((spot) => ({
      ...buildRecord(spot.name),
      ...spot,
      externalPlaceId: null,
      createdAt,
    })),
    goals: account.goals.map((goal) => ({
      ...buildRecord(goal.type),
      ...goal,
      endsOn: null,
      archivedAt: null,
      createdAt,
    })),
    collections: collectionNames.map((name) => ({ ...buildRecord(name), name, createdAt })),
    sessions: account.sessions.map((session, index) => buildSession(account, session, index)),
    photos: photos.map((photo) => photo.record),
  };
  changes.completions = changes.sessions?.flatMap(
    ({ id, challengeId, endedAt, updatedAt, deleted }) =>
      challengeId === null
        ? []
        : { id, sessionId: id, challengeId, completedAt: endedAt, updatedAt, deleted },
  );
  return { changes, photos };
};

import { randomUUID } from 'node:crypto';
import type { ChallengeCompletion } from '../../src/sync/records/challenge-completion.schema.js';
import type { Collection } from '../../src/sync/records/collection.schema.js';
import type { EarnedAchievement } from '../../src/sync/records/earned-achievement.schema.js';
import type { Goal } from '../../src/sync/records/goal.schema.js';
import type { Photo } from '../../src/sync/records/photo.schema.js';
import type { Profile } from '../../src/sync/records/profile.schema.js';
import type { Session } from '../../src/sync/records/session.schema.js';
import type { Spot } from '../../src/sync/records/spot.schema.js';
import type { SyncedRecord } from '../../src/sync/records/synced-record.schema.js';
import type { Changes } from '../../src/sync/sync.schemas.js';

export const EMPTY_CHANGES: Changes = {
  profile: null,
  sessions: [],
  photos: [],
  spots: [],
  goals: [],
  collections: [],
  completions: [],
  achievements: [],
};

const buildSyncedRecord = (): SyncedRecord => ({
  id: randomUUID(),
  updatedAt: '2024-05-01T11:00:00.000Z',
  deleted: false,
});

export const buildProfile = (userId: string, overrides: Partial<Profile> = {}): Profile => ({
  ...buildSyncedRecord(),
  id: userId,
  displayName: 'Inês',
  media: ['watercolour', 'ink'],
  reminderTime: '18:30',
  timezone: 'Europe/Lisbon',
  unitSystem: 'metric',
  artistStatement: 'Small paintings, made outdoors.',
  onboardedAt: '2024-04-01T09:00:00.000Z',
  ...overrides,
});

export const buildSession = (overrides: Partial<Session> = {}): Session => ({
  ...buildSyncedRecord(),
  startedAt: '2024-05-01T10:00:00.000Z',
  endedAt: '2024-05-01T10:55:00.000Z',
  pausedSeconds: 1800,
  durationMin: 25,
  utcOffsetMinutes: 60,
  title: 'Harbour at low tide',
  medium: 'watercolour',
  themes: ['boats', 'reflections'],
  palette: ['#1f4e79', '#e8c07d'],
  notes: 'The light changed quickly.',
  spotId: null,
  setting: 'outdoor',
  lat: 38.7071,
  lng: -9.1355,
  challengeId: null,
  ...overrides,
});

export const buildPhoto = (overrides: Partial<Photo> = {}): Photo => ({
  ...buildSyncedRecord(),
  sessionId: randomUUID(),
  width: 2048,
  height: 1536,
  takenAt: '2024-05-01T10:50:00.000Z',
  photoType: 'finished',
  sessionOrder: 'a0',
  inPortfolio: false,
  portfolioOrder: null,
  artworkTitle: null,
  artworkSurface: null,
  artworkDimensions: null,
  collectionIds: [],
  storageKey: null,
  ...overrides,
});

export const buildSpot = (overrides: Partial<Spot> = {}): Spot => ({
  ...buildSyncedRecord(),
  name: 'Jardim da Estrela',
  type: 'garden',
  lat: 38.7146,
  lng: -9.1593,
  notes: '',
  externalPlaceId: null,
  createdAt: '2024-04-02T09:00:00.000Z',
  ...overrides,
});

export const buildGoal = (overrides: Partial<Goal> = {}): Goal => ({
  ...buildSyncedRecord(),
  type: 'sessionsPerWeek',
  target: 3,
  targetUnit: 'count',
  endsOn: '2024-12-31',
  archivedAt: null,
  createdAt: '2024-04-01T09:00:00.000Z',
  ...overrides,
});

export const buildCollection = (overrides: Partial<Collection> = {}): Collection => ({
  ...buildSyncedRecord(),
  name: 'Harbours',
  createdAt: '2024-04-03T09:00:00.000Z',
  ...overrides,
});

export const buildCompletion = (overrides: Partial<ChallengeCompletion> = {}): ChallengeCompletion => {
  const record = buildSyncedRecord();
  return {
    ...record,
    sessionId: record.id,
    challengeId: 'three-values',
    completedAt: '2024-05-01T10:55:00.000Z',
    ...overrides,
  };
};

export const buildAchievement = (overrides: Partial<EarnedAchievement> = {}): EarnedAchievement => ({
  ...buildSyncedRecord(),
  id: 'first-session',
  earnedAt: '2024-05-01T10:55:00.000Z',
  ...overrides,
});

/** One record of every type. */
export const buildChanges = (userId: string): Changes => ({
  profile: buildProfile(userId),
  sessions: [buildSession({ spotId: randomUUID(), challengeId: 'three-values' })],
  photos: [buildPhoto({ inPortfolio: true, portfolioOrder: 'a0V', collectionIds: [randomUUID()] })],
  spots: [buildSpot({ externalPlaceId: 'p_81' })],
  goals: [buildGoal()],
  collections: [buildCollection()],
  completions: [buildCompletion()],
  achievements: [buildAchievement()],
});

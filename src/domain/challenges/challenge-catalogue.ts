import { FUNDAMENTALS, type Fundamental } from "./fundamental";

// Saved sessions refer to these ids and derive XP from `xpBonus`, so released values are final.
// Titles and prompts are in the `challenges.catalogue` translations.
const CHALLENGES_BY_FUNDAMENTAL = {
  value: [
    { id: "three-value-study", suggestedMin: 20, xpBonus: 20, isPremium: false },
    { id: "black-and-white-thumbnails", suggestedMin: 15, xpBonus: 15, isPremium: false },
    { id: "nine-step-scale", suggestedMin: 25, xpBonus: 25, isPremium: false },
    { id: "high-key", suggestedMin: 45, xpBonus: 40, isPremium: true },
    { id: "low-key", suggestedMin: 45, xpBonus: 40, isPremium: true },
    { id: "white-on-white", suggestedMin: 40, xpBonus: 35, isPremium: true },
    { id: "linked-darks", suggestedMin: 30, xpBonus: 30, isPremium: true },
    { id: "grey-twin", suggestedMin: 60, xpBonus: 50, isPremium: true },
  ],
  colour: [
    { id: "warm-and-cool", suggestedMin: 30, xpBonus: 30, isPremium: false },
    { id: "colour-notes", suggestedMin: 15, xpBonus: 15, isPremium: false },
    { id: "three-primaries", suggestedMin: 45, xpBonus: 40, isPremium: false },
    { id: "twelve-greens", suggestedMin: 30, xpBonus: 30, isPremium: true },
    { id: "coloured-greys", suggestedMin: 40, xpBonus: 35, isPremium: true },
    { id: "borrowed-palette", suggestedMin: 45, xpBonus: 40, isPremium: true },
    { id: "opposite-ground", suggestedMin: 45, xpBonus: 40, isPremium: true },
    { id: "wrong-hue-right-value", suggestedMin: 60, xpBonus: 50, isPremium: true },
  ],
  composition: [
    { id: "four-crops", suggestedMin: 20, xpBonus: 20, isPremium: false },
    { id: "five-big-shapes", suggestedMin: 20, xpBonus: 20, isPremium: false },
    { id: "off-centre", suggestedMin: 30, xpBonus: 30, isPremium: false },
    { id: "negative-space", suggestedMin: 25, xpBonus: 25, isPremium: true },
    { id: "high-and-low-horizon", suggestedMin: 30, xpBonus: 30, isPremium: true },
    { id: "lead-the-eye", suggestedMin: 45, xpBonus: 40, isPremium: true },
    { id: "leave-it-out", suggestedMin: 40, xpBonus: 35, isPremium: true },
    { id: "master-design", suggestedMin: 60, xpBonus: 50, isPremium: true },
  ],
  line: [
    { id: "blind-contour", suggestedMin: 10, xpBonus: 10, isPremium: false },
    { id: "one-minute-gestures", suggestedMin: 15, xpBonus: 15, isPremium: false },
    { id: "unbroken-line", suggestedMin: 15, xpBonus: 15, isPremium: false },
    { id: "thick-and-thin", suggestedMin: 25, xpBonus: 25, isPremium: true },
    { id: "straight-lines-only", suggestedMin: 25, xpBonus: 25, isPremium: true },
    { id: "cross-contour", suggestedMin: 30, xpBonus: 30, isPremium: true },
    { id: "thirty-strokes", suggestedMin: 20, xpBonus: 20, isPremium: true },
    { id: "mark-vocabulary", suggestedMin: 40, xpBonus: 35, isPremium: true },
  ],
  perspective: [
    { id: "find-eye-level", suggestedMin: 20, xpBonus: 20, isPremium: false },
    { id: "one-point-street", suggestedMin: 30, xpBonus: 30, isPremium: false },
    { id: "near-middle-far", suggestedMin: 30, xpBonus: 30, isPremium: false },
    { id: "two-point-corner", suggestedMin: 45, xpBonus: 40, isPremium: true },
    { id: "stack-of-ellipses", suggestedMin: 20, xpBonus: 20, isPremium: true },
    { id: "heads-on-the-horizon", suggestedMin: 35, xpBonus: 30, isPremium: true },
    { id: "end-on", suggestedMin: 30, xpBonus: 30, isPremium: true },
    { id: "looking-up", suggestedMin: 60, xpBonus: 50, isPremium: true },
  ],
  edges: [
    { id: "hard-soft-lost", suggestedMin: 25, xpBonus: 25, isPremium: false },
    { id: "cloud-edges", suggestedMin: 20, xpBonus: 20, isPremium: false },
    { id: "one-sharp-edge", suggestedMin: 40, xpBonus: 35, isPremium: true },
    { id: "no-outlines", suggestedMin: 30, xpBonus: 30, isPremium: true },
    { id: "lost-in-shadow", suggestedMin: 45, xpBonus: 40, isPremium: true },
    { id: "fixed-gaze", suggestedMin: 35, xpBonus: 30, isPremium: true },
    { id: "travelling-shadow", suggestedMin: 25, xpBonus: 25, isPremium: true },
    { id: "glass-wool-stone", suggestedMin: 60, xpBonus: 50, isPremium: true },
  ],
  light: [
    { id: "one-lamp", suggestedMin: 30, xpBonus: 30, isPremium: false },
    { id: "shadow-shapes", suggestedMin: 20, xpBonus: 20, isPremium: false },
    { id: "against-the-light", suggestedMin: 30, xpBonus: 30, isPremium: false },
    { id: "golden-hour", suggestedMin: 30, xpBonus: 30, isPremium: true },
    { id: "grey-day", suggestedMin: 40, xpBonus: 35, isPremium: true },
    { id: "bounced-light", suggestedMin: 35, xpBonus: 30, isPremium: true },
    { id: "nocturne", suggestedMin: 45, xpBonus: 40, isPremium: true },
    { id: "three-lights", suggestedMin: 60, xpBonus: 50, isPremium: true },
  ],
} as const;

type ChallengeId = (typeof CHALLENGES_BY_FUNDAMENTAL)[Fundamental][number]["id"];

export type Challenge = {
  id: ChallengeId;
  fundamental: Fundamental;
  suggestedMin: number;
  xpBonus: number;
  isPremium: boolean;
};

export const CHALLENGES: Challenge[] = FUNDAMENTALS.flatMap((fundamental) =>
  CHALLENGES_BY_FUNDAMENTAL[fundamental].map((challenge) => ({ ...challenge, fundamental })),
);

export const FREE_CHALLENGE_COUNT = CHALLENGES.filter((challenge) => !challenge.isPremium).length;

const CHALLENGES_BY_ID = new Map<string | null, Challenge>(
  CHALLENGES.map((challenge) => [challenge.id, challenge]),
);

/** Also returns null for a `challengeId` that a later app version wrote on another device. */
export const findChallenge = (challengeId: string | null): Challenge | null =>
  CHALLENGES_BY_ID.get(challengeId) ?? null;

export const listChallenges = (fundamental: Fundamental): Challenge[] =>
  CHALLENGES.filter((challenge) => challenge.fundamental === fundamental);

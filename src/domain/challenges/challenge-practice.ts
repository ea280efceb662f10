import countBy from "lodash/countBy";
import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";
import type { Plan } from "@/domain/premium/plan-limits";
import type { Session } from "@/domain/records/session";
import { CHALLENGES, type Challenge, findChallenge } from "./challenge-catalogue";
import { FUNDAMENTALS, type Fundamental } from "./fundamental";

type ChallengeEntry = Pick<Session, "challengeId">;

export const canOpenChallenge = (challenge: Challenge, plan: Plan): boolean =>
  !challenge.isPremium || plan === "premium";

/** Returns one element per completion, so a repeated challenge appears several times. */
export const listCompletedChallenges = (history: ChallengeEntry[]): Challenge[] =>
  history.flatMap((entry) => findChallenge(entry.challengeId) ?? []);

/** Least practiced first; ties keep catalogue order. */
export const rankFundamentals = (history: ChallengeEntry[]): Fundamental[] => {
  const counts = countBy(listCompletedChallenges(history), "fundamental");
  return sortBy(FUNDAMENTALS, (fundamental) => counts[fundamental] ?? 0);
};

/** Returns the least repeated challenge that `plan` opens in the least practiced fundamental. */
export const suggestChallenge = (history: ChallengeEntry[], plan: Plan): Challenge | undefined => {
  const [fundamental] = rankFundamentals(history);
  const counts = countBy(history, "challengeId");
  const candidates = CHALLENGES.filter(
    (challenge) => challenge.fundamental === fundamental && canOpenChallenge(challenge, plan),
  );
  return minBy(candidates, (challenge) => counts[challenge.id] ?? 0);
};

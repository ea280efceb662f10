import { CHALLENGES } from "./challenge-catalogue";
import { suggestChallenge } from "./challenge-practice";

const buildCompletions = (challenges: { id: string }[]) =>
  challenges.map(({ id }) => ({ challengeId: id }));

const FREE_COMPLETIONS = buildCompletions(CHALLENGES.filter(({ isPremium }) => !isPremium));

it("suggests the first value challenge to a new user", () => {
  expect(suggestChallenge([], "free")?.id).toBe("three-value-study");
});

it("suggests from the least practiced fundamental", () => {
  const history = buildCompletions(CHALLENGES.filter(({ fundamental }) => fundamental !== "line"));

  expect(suggestChallenge(history, "free")?.id).toBe("blind-contour");
});

it("suggests a premium user a challenge that is not completed yet", () => {
  expect(suggestChallenge(FREE_COMPLETIONS, "premium")?.id).toBe("one-sharp-edge");
});

it("suggests a free user a repeat rather than a locked challenge", () => {
  expect(suggestChallenge(FREE_COMPLETIONS, "free")?.id).toBe("hard-soft-lost");
});

import { buildDraft } from "@test/builders/records";
import { pressButton, pressControl, renderApp } from "@test/render-app";
import type { SignedInDevice } from "@test/test-device";
import { findDraft } from "@/lib/database/repositories/session-draft-repository";

const openTimer = (challengeId: string | null) =>
  renderApp("/timer", { drafts: [buildDraft({ challengeId })] });

const readChallengeId = async ({ store }: SignedInDevice) =>
  (await store.read((db) => findDraft(db, "timer")))?.challengeId;

it("attaches the picked challenge", async () => {
  const device = await openTimer(null);
  await pressButton("Attach a challenge");
  await pressControl("tab", "Light");

  await pressButton(/One lamp/);

  expect(await readChallengeId(device)).toBe("one-lamp");
});

it("replaces the attached challenge", async () => {
  const device = await openTimer("one-lamp");
  await pressButton(/One lamp/);
  await pressButton("Change challenge");

  await pressButton(/Shadows only/);

  expect(await readChallengeId(device)).toBe("shadow-shapes");
});

it("removes the attached challenge", async () => {
  const device = await openTimer("one-lamp");
  await pressButton(/One lamp/);

  await pressButton("Remove challenge");

  expect(await readChallengeId(device)).toBeNull();
});

it.each([
  ["Get Premium", "high-key"],
  ["Close", null],
])("after %s on the paywall of a premium challenge, attaches %s", async (label, expectedId) => {
  const device = await openTimer(null);
  await pressButton("Attach a challenge");
  await pressButton(/High key/);

  await pressButton(label);

  expect(await readChallengeId(device)).toBe(expectedId);
});

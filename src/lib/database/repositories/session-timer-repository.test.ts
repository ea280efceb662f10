import { buildSession, buildSpot } from "@test/builders/records";
import type { SeedRecords } from "@test/seed-records";
import { seedRecords } from "@test/seed-records";
import { openTestStore } from "@test/test-store";
import type { LocalStore } from "@/lib/database/local-store";
import { findDraft } from "./session-draft-repository";
import type { StartOptions } from "./session-timer-repository";
import { applyDetectedSpot, startTimer, stopTimer } from "./session-timer-repository";

const DETECTION = { coordinates: { lat: 38.7, lng: -9.15 }, spot: buildSpot({ id: "detected" }) };

const openStoreWithTimer = async (options: StartOptions = {}, records: SeedRecords = {}) => {
  const store = await openTestStore();
  await store.write((db) => seedRecords(db, "user", records));
  await store.write((db) => startTimer(db, "first", options));
  return store;
};

const readTimer = (store: LocalStore) => store.read((db) => findDraft(db, "timer"));

it("attaches a challenge to the running timer instead of starting another", async () => {
  const store = await openStoreWithTimer();

  await store.write((db) => startTimer(db, "second", { challengeId: "three-value-study" }));

  expect(await readTimer(store)).toMatchObject({ id: "first", challengeId: "three-value-study" });
});

it("attaches nothing to an ended, unsaved session", async () => {
  const store = await openStoreWithTimer();
  await store.write(stopTimer);

  const outcome = await store.write((db) => startTimer(db, "second", { spotId: "harbour" }));

  expect(outcome).toBe("unsaved");
  expect(await readTimer(store)).toMatchObject({ id: "first", spotId: null });
});

it.each<[string, SeedRecords, string]>([
  ["the latest session", { sessions: [buildSession({ medium: "ink" })] }, "ink"],
  ["the profile", { profile: { media: ["pastel", "oil"] } }, "pastel"],
])("takes the default medium from %s", async (_, records, expectedMedium) => {
  const store = await openStoreWithTimer({}, records);

  expect(await readTimer(store)).toMatchObject({ medium: expectedMedium });
});

it("stores the detected spot and position", async () => {
  const store = await openStoreWithTimer();

  await store.write((db) => applyDetectedSpot(db, "first", DETECTION));

  expect(await readTimer(store)).toMatchObject({ spotId: "detected", lat: 38.7, lng: -9.15 });
});

it("keeps the spot at which the user started over a detected one", async () => {
  const store = await openStoreWithTimer({ spotId: "chosen" });

  await store.write((db) => applyDetectedSpot(db, "first", DETECTION));

  expect(await readTimer(store)).toMatchObject({ spotId: "chosen" });
});

it("ignores a detection that belongs to a discarded timer", async () => {
  const store = await openStoreWithTimer();

  await store.write((db) => applyDetectedSpot(db, "discarded", DETECTION));

  expect(await readTimer(store)).toMatchObject({ spotId: null, lat: null });
});

it.each([
  ["studio", "outdoor", "indoor"],
  ["park", "indoor", "outdoor"],
] as const)(
  "at a %s, changes the default setting from %s to %s",
  async (type, setting, expectedSetting) => {
    const store = await openStoreWithTimer(
      { spotId: "spot" },
      { spots: [buildSpot({ id: "spot", type })], sessions: [buildSession({ setting })] },
    );

    await store.write(stopTimer);

    expect(await readTimer(store)).toMatchObject({ setting: expectedSetting });
  },
);

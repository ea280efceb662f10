import { buildSessionOn } from "@test/builders/practice";
import { buildSession, buildSpot } from "@test/builders/records";
import { seedRecords } from "@test/seed-records";
import { openTestStore } from "@test/test-store";
import { calculateTotalXp } from "@/domain/progress/xp";
import type { Session } from "@/domain/records/session";
import type { LocalStore } from "@/lib/database/local-store";
import { listPracticeHistory } from "./practice-repository";
import { deleteSession, updateSession } from "./session-repository";
import { deleteSpot, insertSpot } from "./spot-repository";

const openStore = async (sessions: Session[]) => {
  const store = await openTestStore();
  await store.write((db) => seedRecords(db, "user", { sessions }));
  return store;
};

const readTotalXp = async (store: LocalStore) =>
  calculateTotalXp(await store.read(listPracticeHistory));

it("removes the XP of a deleted session", async () => {
  const store = await openStore([
    buildSession({ id: "deleted" }),
    buildSession({ durationMin: 25 }),
  ]);

  await store.write((db) => deleteSession(db, "deleted"));

  expect(await readTotalXp(store)).toBe(15);
});

it("recomputes the XP of an edited session", async () => {
  const store = await openStore([buildSession({ id: "edited", durationMin: 25 })]);

  await store.write((db) => updateSession(db, "edited", { durationMin: 100 }));

  expect(await readTotalXp(store)).toBe(30);
});

it("marks a spot's earliest session as its first, whatever the order of saving", async () => {
  const store = await openStore([
    buildSessionOn("2027-06-10", { spotId: "harbour" }),
    buildSessionOn("2027-06-01", { spotId: "harbour" }),
  ]);

  expect(await store.read(listPracticeHistory)).toMatchObject([
    { date: "2027-06-01", isFirstAtSpot: true },
    { date: "2027-06-10", isFirstAtSpot: false },
  ]);
});

it("moves the new-spot bonus to the next session when the first is deleted", async () => {
  const store = await openStore([
    buildSessionOn("2027-06-01", { id: "deleted", spotId: "harbour" }),
    buildSessionOn("2027-06-10", { spotId: "harbour", durationMin: 25 }),
  ]);

  await store.write((db) => deleteSession(db, "deleted"));

  expect(await readTotalXp(store)).toBe(30);
});

it("keeps the new-spot bonus when the spot is deleted", async () => {
  const store = await openStore([buildSession({ spotId: "harbour", durationMin: 25 })]);
  await store.write((db) => insertSpot(db, buildSpot({ id: "harbour" })));

  await store.write((db) => deleteSpot(db, "harbour"));

  expect(await readTotalXp(store)).toBe(30);
});

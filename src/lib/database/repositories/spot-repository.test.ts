import { buildPhoto, buildSession, buildSpot } from "@test/builders/records";
import { type SeedRecords, seedRecords } from "@test/seed-records";
import { openTestStore } from "@test/test-store";
import { deleteSession } from "./session-repository";
import { countSpots, deleteSpot, listSpotSummaries } from "./spot-repository";

const SPOT = buildSpot();
const MARCH_SESSION = buildSession({ spotId: SPOT.id, startedAt: "2027-03-01T09:00:00.000Z" });
const MAY_SESSION = buildSession({ spotId: SPOT.id, startedAt: "2027-05-01T09:00:00.000Z" });
const MARCH_ARTWORK = buildPhoto({ id: "march-artwork", sessionId: MARCH_SESSION.id });
const MAY_ARTWORK = buildPhoto({ id: "may-artwork", sessionId: MAY_SESSION.id });
const MAY_SCENE = buildPhoto({ id: "may-scene", sessionId: MAY_SESSION.id, photoType: "scene" });

const openSeededStore = async (records: SeedRecords) => {
  const store = await openTestStore();
  await store.write((db) =>
    seedRecords(db, "user", { spots: [SPOT], sessions: [MAY_SESSION, MARCH_SESSION], ...records }),
  );
  return store;
};

describe("listSpotSummaries", () => {
  it("gives each spot its own visits and cover", async () => {
    const store = await openSeededStore({
      spots: [SPOT, buildSpot({ name: "Unvisited" })],
      photos: [MAY_ARTWORK],
    });

    const summaries = await store.read(listSpotSummaries);

    expect(Object.fromEntries(summaries.map((spot) => [spot.name, spot]))).toMatchObject({
      "Harbour wall": {
        visitCount: 2,
        lastVisitAt: "2027-05-01T09:00:00.000Z",
        coverPhoto: { id: "may-artwork" },
      },
      Unvisited: { visitCount: 0, lastVisitAt: null, coverPhoto: null },
    });
  });

  it.each([
    ["the latest artwork", [MARCH_ARTWORK, MAY_ARTWORK], "may-artwork"],
    ["earlier artwork when the last visit has no photo", [MARCH_ARTWORK], "march-artwork"],
    ["earlier artwork rather than a later scene", [MARCH_ARTWORK, MAY_SCENE], "march-artwork"],
    ["the scene when there is no artwork", [MAY_SCENE], "may-scene"],
  ])("covers a spot with %s", async (_description, photos, expectedPhotoId) => {
    const store = await openSeededStore({ photos });

    const [summary] = await store.read(listSpotSummaries);

    expect(summary?.coverPhoto?.id).toBe(expectedPhotoId);
  });

  it("ignores a deleted session and its photos", async () => {
    const store = await openSeededStore({ photos: [MARCH_ARTWORK, MAY_ARTWORK] });
    await store.write((db) => deleteSession(db, MAY_SESSION.id));

    const [summary] = await store.read(listSpotSummaries);

    expect(summary).toMatchObject({ visitCount: 1, coverPhoto: { id: "march-artwork" } });
  });
});

it("does not count a deleted spot", async () => {
  const store = await openSeededStore({ spots: [SPOT, buildSpot()] });

  await store.write((db) => deleteSpot(db, SPOT.id));

  expect(await store.read(countSpots)).toBe(1);
});

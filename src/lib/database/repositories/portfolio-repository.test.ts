import { buildSpot } from "@test/builders/records";
import { buildPortfolioRecords } from "@test/portfolio-records";
import { type SeedRecords, seedRecords } from "@test/seed-records";
import { openTestStore } from "@test/test-store";
import { eq } from "drizzle-orm";
import { photos } from "@/lib/database/schema/photos";
import { countPortfolioPieces, listPortfolioPieces, movePiece } from "./portfolio-repository";
import { deleteSession } from "./session-repository";
import { deleteSpot } from "./spot-repository";

const openSeededStore = async (records: SeedRecords) => {
  const store = await openTestStore();
  await store.write((db) => seedRecords(db, "user", records));
  return store;
};

it("hides the pieces of a deleted session", async () => {
  const store = await openSeededStore(buildPortfolioRecords([{ id: "deleted" }, { id: "kept" }]));

  await store.write((db) => deleteSession(db, "deleted"));

  expect(await store.read(listPortfolioPieces)).toMatchObject([{ sessionId: "kept" }]);
});

it("does not count the pieces of a deleted session", async () => {
  const store = await openSeededStore(buildPortfolioRecords([{ id: "deleted" }, { id: "kept" }]));

  await store.write((db) => deleteSession(db, "deleted"));

  expect(await store.read(countPortfolioPieces)).toBe(1);
});

it("gives a piece no spot name after its spot is deleted", async () => {
  const store = await openSeededStore({
    ...buildPortfolioRecords([{ spotId: "quay" }]),
    spots: [buildSpot({ id: "quay" })],
  });

  await store.write((db) => deleteSpot(db, "quay"));

  expect(await store.read(listPortfolioPieces)).toMatchObject([{ spotName: null }]);
});

it("writes one record for a move", async () => {
  const store = await openSeededStore(
    buildPortfolioRecords(["a", "b", "c"].map((id) => ({ photo: { id } }))),
  );
  await store.write((db) => db.update(photos).set({ isPending: false }));

  await store.write((db) => movePiece(db, { itemId: "c", previousId: "a" }));

  const pendingPhotos = await store.read((db) =>
    db.select().from(photos).where(eq(photos.isPending, true)),
  );
  expect(pendingPhotos).toMatchObject([{ id: "c" }]);
});

import { buildSpot } from "@test/builders/records";
import { openTestStore } from "@test/test-store";
import { insertSpot, listSpots } from "./repositories/spot-repository";

it("reports the tables that a write changed", async () => {
  const store = await openTestStore();
  const listener = jest.fn();
  store.subscribe(listener);

  await store.write((db) => insertSpot(db, buildSpot()));

  expect(listener.mock.calls).toEqual([[{ tableNames: ["spots"], origin: "user" }]]);
});

it("rolls back a write that throws", async () => {
  const store = await openTestStore();

  const write = store.write(async (db) => {
    await insertSpot(db, buildSpot());
    throw new Error("write failed");
  });

  await expect(write).rejects.toThrow("write failed");
  expect(await store.read(listSpots)).toHaveLength(0);
});

it("serialises concurrent writes", async () => {
  const store = await openTestStore();
  const spots = [buildSpot(), buildSpot(), buildSpot()];

  await Promise.all(spots.map((spot) => store.write((db) => insertSpot(db, spot))));

  expect(await store.read(listSpots)).toHaveLength(3);
});

import { buildSpot } from "@test/builders/records";
import { openTestStore } from "@test/test-store";
import { listSpots, updateSpot } from "./repositories/spot-repository";
import { spots } from "./schema/spots";

const editSyncedSpot = async (updatedAt: string) => {
  jest.useFakeTimers({ now: new Date("2027-06-12T09:00:00.000Z") });
  const store = await openTestStore();
  const spot = buildSpot({ updatedAt });
  await store.write((db) => db.insert(spots).values({ ...spot, isPending: false }));
  await store.write((db) => updateSpot(db, spot.id, { name: "Quay" }));
  const [editedSpot] = await store.read(listSpots);
  return editedSpot;
};

it("marks an edited record as pending", async () => {
  expect(await editSyncedSpot("2027-06-01T00:00:00.000Z")).toMatchObject({ isPending: true });
});

it("sets updatedAt to the current time", async () => {
  const spot = await editSyncedSpot("2027-06-01T00:00:00.000Z");

  expect(spot?.updatedAt).toBe("2027-06-12T09:00:00.000Z");
});

it("sets updatedAt 1 ms after the previous value when the clock is behind it", async () => {
  const spot = await editSyncedSpot("2027-06-12T09:59:59.999Z");

  expect(spot?.updatedAt).toBe("2027-06-12T10:00:00.000Z");
});

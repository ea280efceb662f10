import { createSyncFixture, flushWorkers } from "@test/sync/sync-fixture";
import { addDays } from "date-fns/addDays";
import { deletePhoto } from "@/lib/database/repositories/photo-repository";
import { deleteSession, updateSession } from "@/lib/database/repositories/session-repository";

const createCleanupFixture = async () => {
  const { launchDevice } = createSyncFixture();
  const phone = await launchDevice();
  const photo = await phone.addPhoto();
  await flushWorkers();

  const syncAfterDays = async (dayCount: number) => {
    await flushWorkers();
    jest.setSystemTime(addDays(new Date(), dayCount));
    await phone.syncNow();
  };

  return { phone, photo, launchDevice, syncAfterDays };
};

describe.each([
  ["photo", deletePhoto, "id"],
  ["session", deleteSession, "sessionId"],
] as const)("after the %s is deleted", (_subject, deleteRecord, idField) => {
  it.each([
    [2, 29],
    [0, 30],
  ])("leaves %i files on day %i", async (expectedFileCount, dayCount) => {
    const { phone, photo, syncAfterDays } = await createCleanupFixture();
    await phone.store.write((db) => deleteRecord(db, photo[idField]));

    await syncAfterDays(dayCount);

    expect(phone.files.listPaths()).toHaveLength(expectedFileCount);
  });
});

it("keeps the files of an old photo that is not deleted", async () => {
  const { phone, syncAfterDays } = await createCleanupFixture();

  await syncAfterDays(400);

  expect(phone.files.listPaths()).toHaveLength(2);
});

it("keeps the files of a session that an edit on another device has restored", async () => {
  const { phone, photo, launchDevice, syncAfterDays } = await createCleanupFixture();
  const tablet = await launchDevice();
  await phone.store.write((db) => deleteSession(db, photo.sessionId));
  await flushWorkers();
  await tablet.store.write((db) => updateSession(db, photo.sessionId, { title: "Restored" }));

  await syncAfterDays(40);

  expect(phone.files.listPaths()).toHaveLength(2);
});

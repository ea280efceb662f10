import { neverRespond } from "@test/sync/faults";
import { createSyncFixture, flushWorkers } from "@test/sync/sync-fixture";

const UPLOAD = "POST /photos";

it("resumes a killed upload that the next launch could not release", async () => {
  const phone = await createSyncFixture().launchDevice();
  phone.interceptNextRequest(UPLOAD, neverRespond);
  const photo = await phone.addPhoto();
  await flushWorkers();
  await phone.killApp();
  phone.databases.isDiskFull = true;
  await phone.launchApp();
  await flushWorkers();

  phone.databases.isDiskFull = false;
  await phone.workers.backUpNow();

  expect((await phone.getPhoto(photo.id)).uploadState).toBe("done");
});

it("retries an upload whose failure could not be recorded", async () => {
  const phone = await createSyncFixture().launchDevice();
  phone.interceptNextRequest(UPLOAD, async () => {
    phone.databases.isDiskFull = true;
    throw new TypeError("connection reset");
  });
  const photo = await phone.addPhoto();
  await flushWorkers();

  phone.databases.isDiskFull = false;
  await phone.workers.backUpNow();

  expect((await phone.getPhoto(photo.id)).uploadState).toBe("done");
});

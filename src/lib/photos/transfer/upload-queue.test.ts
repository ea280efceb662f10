import { dropResponse, neverRespond, respondWithStatus } from "@test/sync/faults";
import { createSyncFixture, flushWorkers } from "@test/sync/sync-fixture";
import times from "lodash/times";
import { deletePhoto } from "@/lib/database/repositories/photo-repository";
import { deleteSession } from "@/lib/database/repositories/session-repository";

const UPLOAD = "POST /photos";

const createUploadFixture = async () => {
  const { server, launchDevice } = createSyncFixture();
  return { server, launchDevice, phone: await launchDevice() };
};

it("stores the file's bytes on the server", async () => {
  const { server, phone } = await createUploadFixture();

  const photo = await phone.addPhoto({}, new Uint8Array([255, 216, 0, 128]));
  await flushWorkers();

  expect(server.photoFiles.get(photo.id)).toEqual(new Uint8Array([255, 216, 0, 128]));
});

it("keeps the local file after the upload", async () => {
  const { phone } = await createUploadFixture();

  const photo = await phone.addPhoto();
  await flushWorkers();

  expect(await phone.getPhoto(photo.id)).toMatchObject({
    uploadState: "done",
    filePath: photo.filePath,
  });
  expect(await phone.files.hasFile(photo.filePath)).toBe(true);
});

it("uploads two photos at a time", async () => {
  const { phone } = await createUploadFixture();
  phone.interceptRequests(UPLOAD, neverRespond);

  await Promise.all(times(5, () => phone.addPhoto()));
  await flushWorkers();

  expect(phone.listRequests(UPLOAD)).toHaveLength(2);
});

it("continues past a stalled upload", async () => {
  const { server, phone } = await createUploadFixture();
  phone.interceptNextRequest(UPLOAD, neverRespond);

  await Promise.all(times(5, () => phone.addPhoto()));
  await flushWorkers();

  expect(server.photoFiles.size).toBe(4);
});

it("fails the photo whose file is missing, and continues", async () => {
  const { phone } = await createUploadFixture();
  const missingPhoto = await phone.addPhoto();
  const nextPhoto = await phone.addPhoto();

  await phone.files.deleteFile(missingPhoto.filePath);
  await flushWorkers();

  expect(await phone.getPhoto(missingPhoto.id)).toMatchObject({
    uploadState: "failed",
    uploadFailure: "missingFile",
  });
  expect(await phone.getPhoto(nextPhoto.id)).toMatchObject({ uploadState: "done" });
});

it("ends with one object and its key when the upload's response is lost", async () => {
  const { server, phone } = await createUploadFixture();
  phone.interceptNextRequest(UPLOAD, dropResponse);
  const photo = await phone.addPhoto();
  await flushWorkers();
  const storageKey = server.photos.findRecord(photo.id)?.storageKey;

  await jest.runAllTimersAsync();

  expect(server.photoFiles.size).toBe(1);
  expect(await phone.getPhoto(photo.id)).toMatchObject({ uploadState: "done", storageKey });
});

it("does not upload twice when a pull that predates the upload arrives after it", async () => {
  const { phone } = await createUploadFixture();
  phone.interceptNextRequest("GET /sync", async (sendRequest) => {
    const response = await sendRequest();
    await phone.workers.uploadQueue.uploadDuePhotos();
    return response;
  });

  await phone.addPhoto();
  await flushWorkers();

  expect(phone.listRequests(UPLOAD)).toHaveLength(1);
});

it("makes a photo pending at the launch after a kill during its upload", async () => {
  const { phone } = await createUploadFixture();
  phone.interceptRequests(UPLOAD, neverRespond);
  const photo = await phone.addPhoto();
  await flushWorkers();
  const stateBeforeKill = (await phone.getPhoto(photo.id)).uploadState;

  await phone.killApp();
  phone.connectivity.setOnline(false);
  await phone.launchApp();

  expect(stateBeforeKill).toBe("uploading");
  expect((await phone.getPhoto(photo.id)).uploadState).toBe("pending");
});

it("uses no retry for a 401", async () => {
  const { phone } = await createUploadFixture();
  phone.interceptRequests(UPLOAD, respondWithStatus(401));

  const photo = await phone.addPhoto();
  await flushWorkers();

  expect(await phone.getPhoto(photo.id)).toMatchObject({
    uploadState: "pending",
    uploadFailureCount: 0,
  });
});

it.each([
  ["a deleted photo", deletePhoto, "id"],
  ["the photo of a deleted session", deleteSession, "sessionId"],
] as const)("does not upload %s", async (_subject, deleteRecord, idField) => {
  const { phone } = await createUploadFixture();
  const photo = await phone.addPhoto();

  await phone.store.write((db) => deleteRecord(db, photo[idField]));
  await flushWorkers();

  expect(phone.listRequests(UPLOAD)).toEqual([]);
});

it("leaves a photo to the device that has its file", async () => {
  const { phone, launchDevice } = await createUploadFixture();
  phone.interceptRequests(UPLOAD, neverRespond);
  await phone.addPhoto();
  await flushWorkers();

  const tablet = await launchDevice();

  expect(await tablet.workers.backUpNow()).toEqual({ unsyncedCount: 0, failedCount: 0 });
});

it("uploads a photo again after the server has purged its file", async () => {
  const { server, phone } = await createUploadFixture();
  await phone.addPhoto();
  await flushWorkers();
  server.photoFiles.clear();
  for (const record of server.photos.listRecords()) {
    server.photos.writeRecord({ ...record, storageKey: null });
  }

  await phone.workers.backUpNow();

  expect(server.photoFiles.size).toBe(1);
});

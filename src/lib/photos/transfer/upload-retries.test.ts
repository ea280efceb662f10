import { dropRequest, neverRespond, respondWithStatus } from "@test/sync/faults";
import type { Interceptor } from "@test/sync/HeadlessDevice";
import { createSyncFixture, flushWorkers } from "@test/sync/sync-fixture";

const UPLOAD = "POST /photos";
const HOUR_MS = 3_600_000;

/** A device that has begun to upload one photo through `fault`. */
const createRetryFixture = async (fault: Interceptor) => {
  const phone = await createSyncFixture().launchDevice();
  phone.interceptRequests(UPLOAD, fault);
  const { id } = await phone.addPhoto();
  await flushWorkers();
  return { phone, id };
};

it("retries after 30 seconds, 2 minutes and 10 minutes", async () => {
  const attemptTimes: string[] = [];
  await createRetryFixture((sendRequest) => {
    attemptTimes.push(new Date().toISOString().slice(11, 19));
    return dropRequest(sendRequest);
  });

  await jest.runAllTimersAsync();

  expect(attemptTimes).toEqual(["09:00:00", "09:00:30", "09:02:30", "09:12:30"]);
});

it.each([
  ["a 503", 4, "server", respondWithStatus(503)],
  ["a 429", 4, "server", respondWithStatus(429)],
  ["a timeout", 4, "timeout", neverRespond],
  ["a refused connection", 4, "network", dropRequest],
  ["a 415", 1, "rejected", respondWithStatus(415)],
])(
  "fails a photo after %s on %i attempts",
  async (_cause, uploadFailureCount, uploadFailure, fault) => {
    const { phone, id } = await createRetryFixture(fault);

    await jest.runAllTimersAsync();

    expect(await phone.getPhoto(id)).toMatchObject({
      uploadState: "failed",
      uploadFailure,
      uploadFailureCount,
    });
  },
);

it("uploads a failed photo when the user retries", async () => {
  const { phone, id } = await createRetryFixture(respondWithStatus(503));
  await jest.runAllTimersAsync();
  phone.clearInterceptors();

  await phone.workers.uploadQueue.retryUploads([id]);

  expect((await phone.getPhoto(id)).uploadState).toBe("done");
});

it("uses no retry for time spent offline", async () => {
  const { phone, id } = await createRetryFixture(respondWithStatus(503));

  phone.connectivity.setOnline(false);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(await phone.getPhoto(id)).toMatchObject({ uploadState: "pending", uploadFailureCount: 1 });
});

it("uses no retry when the device goes offline during an upload", async () => {
  const { phone, id } = await createRetryFixture(neverRespond);

  phone.connectivity.setOnline(false);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(await phone.getPhoto(id)).toMatchObject({ uploadState: "pending", uploadFailureCount: 0 });
});

it("uploads at once on reconnecting, without waiting for the retry delay", async () => {
  const { phone, id } = await createRetryFixture(dropRequest);
  phone.connectivity.setOnline(false);
  phone.clearInterceptors();

  phone.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect((await phone.getPhoto(id)).uploadState).toBe("done");
});

it("keeps the retry schedule across a restart", async () => {
  const { phone } = await createRetryFixture(respondWithStatus(503));

  await phone.killApp();
  await phone.launchApp();
  await jest.runAllTimersAsync();

  expect(phone.listRequests(UPLOAD)).toHaveLength(4);
});

it("does not wait for a retry that was scheduled before the clock moved back", async () => {
  const { phone, id } = await createRetryFixture(respondWithStatus(503));
  phone.clearInterceptors();

  jest.setSystemTime(Date.now() - HOUR_MS);
  await phone.workers.uploadQueue.uploadDuePhotos();

  expect((await phone.getPhoto(id)).uploadState).toBe("done");
});

import { dropResponse, forwardRequest, neverRespond, respondWithStatus } from "@test/sync/faults";
import { createSyncFixture } from "@test/sync/sync-fixture";
import { notInArray } from "drizzle-orm";
import fc from "fast-check";
import { photos } from "@/lib/database/schema/photos";

const PHOTO_COUNT = 100;

const faultsArbitrary = fc.infiniteStream(
  fc.constantFrom(
    forwardRequest,
    forwardRequest,
    forwardRequest,
    respondWithStatus(503),
    neverRespond,
    dropResponse,
  ),
);

const stepsArbitrary = fc.array(
  fc.record({
    elapsedMs: fc.integer({ min: 0, max: 90_000 }),
    isRestart: fc.constantFrom(false, false, false, true),
  }),
  { minLength: PHOTO_COUNT, maxLength: PHOTO_COUNT },
);

it("stores exactly 100 of 100 photos through 503s, timeouts, lost responses and restarts", async () => {
  const property = fc.asyncProperty(faultsArbitrary, stepsArbitrary, async (faults, steps) => {
    const { server, launchDevice } = createSyncFixture();
    const phone = await launchDevice();
    const expectedFiles = new Map<string, Uint8Array>();
    phone.interceptRequests("", (sendRequest) => faults.next().value(sendRequest));

    for (const [index, { elapsedMs, isRestart }] of steps.entries()) {
      const bytes = new Uint8Array([index]);
      expectedFiles.set((await phone.addPhoto({}, bytes)).id, bytes);
      await jest.advanceTimersByTimeAsync(elapsedMs);
      if (isRestart) {
        await phone.killApp();
        await phone.launchApp();
      }
    }
    await jest.runAllTimersAsync();
    // A photo that met four faults in a row waits for the user's tap; no other may be left.
    const remainingStates = await phone.store.read((db) =>
      db
        .selectDistinct({ uploadState: photos.uploadState })
        .from(photos)
        .where(notInArray(photos.uploadState, ["done", "failed"])),
    );
    phone.clearInterceptors();
    await phone.workers.uploadQueue.retryUploads();

    expect(remainingStates).toEqual([]);
    expect(server.photoFiles).toEqual(expectedFiles);
  });

  await fc.assert(property, { seed: 20270612, numRuns: 1, endOnFailure: true, unbiased: true });
});

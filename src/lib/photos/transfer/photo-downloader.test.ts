import { buildPhoto, buildSession } from "@test/builders/records";
import { dropRequest, neverRespond, respondWithStatus } from "@test/sync/faults";
import { createSyncFixture, flushWorkers } from "@test/sync/sync-fixture";
import times from "lodash/times";
import type { LocalPhoto } from "@/domain/records/photo";

const DOWNLOAD = "GET /photos/";
const PHOTO_BYTES = new Uint8Array([255, 216, 0, 128]);

/** A device, not yet launched, whose account has the given photos on the server. */
const createDownloadFixture = (photoOverrides: Partial<LocalPhoto>[]) => {
  const { api, server, createDevice } = createSyncFixture();
  const session = buildSession();
  const photos = photoOverrides.map((overrides) =>
    buildPhoto({ sessionId: session.id, ...overrides }),
  );
  server.pushChanges({ sessions: [session], photos });
  for (const { id } of photos) {
    server.storePhotoFile(id, PHOTO_BYTES);
  }
  const phone = createDevice();

  const restoreAccount = async () => {
    await phone.launchApp();
    await flushWorkers();
  };
  const listDownloads = () =>
    phone.listRequests(DOWNLOAD).map((line) => line.slice(DOWNLOAD.length));
  const requestFullImage = (id: string) =>
    phone.workers.photoDownloader.getPhotoFilePath(buildPhoto({ id }), "full");

  return { api, server, phone, restoreAccount, listDownloads, requestFullImage };
};

describe("on a new device", () => {
  it("pulls every record before it downloads a thumbnail", async () => {
    const { server, phone, restoreAccount } = createDownloadFixture([{ id: "harbour" }]);
    server.pushChanges({ sessions: times(1000, () => buildSession()) });

    await restoreAccount();

    expect(phone.requestLines).toEqual([
      "GET /sync?since=0",
      "GET /sync?since=1000",
      "GET /photos/harbour?size=thumbnail",
    ]);
  });

  it("downloads thumbnails newest first, then only the portfolio at full size", async () => {
    const { restoreAccount, listDownloads } = createDownloadFixture([
      { id: "april", takenAt: "2027-04-01T09:00:00.000Z", inPortfolio: true },
      { id: "june", takenAt: "2027-06-01T09:00:00.000Z" },
      { id: "deleted", deleted: true },
    ]);

    await restoreAccount();

    expect(listDownloads()).toEqual([
      "june?size=thumbnail",
      "april?size=thumbnail",
      "april?size=full",
    ]);
  });

  it("records a download without making the photo pending", async () => {
    const { server, phone, restoreAccount } = createDownloadFixture([{ id: "harbour" }]);

    await restoreAccount();

    expect(await phone.getPhoto("harbour")).toMatchObject({
      thumbnailPath: `accounts/${server.id}/photos/harbour-thumbnail.jpg`,
      isPending: false,
    });
  });

  it.each([404, 500])("continues past a thumbnail that answers %i", async (status) => {
    const { phone, restoreAccount } = createDownloadFixture([
      { id: "lost", takenAt: "2027-06-12T08:00:00.000Z" },
      ...times(9, () => ({})),
    ]);
    phone.interceptRequests(`${DOWNLOAD}lost`, respondWithStatus(status));

    await restoreAccount();

    expect(phone.files.listPaths()).toHaveLength(9);
  });

  it("downloads a thumbnail again after a network error", async () => {
    const { phone, restoreAccount } = createDownloadFixture([{ id: "harbour" }]);
    phone.interceptNextRequest(DOWNLOAD, dropRequest);
    await restoreAccount();

    await jest.runAllTimersAsync();

    expect(phone.files.listPaths()).toHaveLength(1);
  });
});

describe("getPhotoFilePath", () => {
  it("downloads the file's bytes", async () => {
    const { phone, restoreAccount, requestFullImage } = createDownloadFixture([{ id: "harbour" }]);
    await restoreAccount();

    const path = await requestFullImage("harbour");

    expect(phone.files.readBytes(phone.files.getFileUri(path))).toEqual(PHOTO_BYTES);
  });

  it("shares one download between concurrent requests", async () => {
    const { restoreAccount, listDownloads, requestFullImage } = createDownloadFixture([
      { id: "harbour" },
    ]);
    await restoreAccount();

    await Promise.all(times(10, () => requestFullImage("harbour")));

    expect(listDownloads()).toEqual(["harbour?size=thumbnail", "harbour?size=full"]);
  });

  it("returns a portfolio photo while offline", async () => {
    const { phone, restoreAccount, requestFullImage } = createDownloadFixture([
      { id: "harbour", inPortfolio: true },
    ]);
    await restoreAccount();

    phone.connectivity.setOnline(false);

    await expect(requestFullImage("harbour")).resolves.toMatch(/harbour-full\.jpg$/);
  });

  it("rejects with a NetworkError for any other full image while offline", async () => {
    const { phone, restoreAccount, requestFullImage } = createDownloadFixture([{ id: "harbour" }]);
    await restoreAccount();

    phone.connectivity.setOnline(false);

    await expect(requestFullImage("harbour")).rejects.toMatchObject({ name: "NetworkError" });
  });

  it("downloads a recorded file again when it has gone", async () => {
    const { phone, restoreAccount } = createDownloadFixture([{ id: "harbour" }]);
    await restoreAccount();
    await phone.files.deleteDirectory("accounts");

    await phone.workers.photoDownloader.getPhotoFilePath(
      await phone.getPhoto("harbour"),
      "thumbnail",
    );

    expect(phone.files.listPaths()).toHaveLength(1);
  });

  it("pauses the prefetch after its current batch of four", async () => {
    const { api, phone, listDownloads, requestFullImage } = createDownloadFixture(
      times(12, () => ({})),
    );
    api.latencyMs = 100;
    phone.interceptRequests(`${DOWNLOAD}visible`, neverRespond);
    await phone.launchApp();
    await jest.advanceTimersByTimeAsync(150);

    void Promise.allSettled([requestFullImage("visible")]);
    await flushWorkers();

    expect(listDownloads().slice(4)).toEqual(["visible?size=full"]);
  });

  it("serves the latest waiting request first", async () => {
    const photoIds = ["1", "2", "3", "4", "earlier", "latest"];
    const { restoreAccount, listDownloads, requestFullImage } = createDownloadFixture(
      photoIds.map((id) => ({ id })),
    );
    await restoreAccount();

    await Promise.all(photoIds.map(requestFullImage));

    expect(listDownloads().slice(-2)).toEqual(["latest?size=full", "earlier?size=full"]);
  });

  it("writes no file after the workers have stopped", async () => {
    const { api, phone, requestFullImage } = createDownloadFixture([{ id: "harbour" }]);
    api.latencyMs = 500;
    await phone.launchApp();
    const download = Promise.allSettled([requestFullImage("harbour")]);
    await jest.advanceTimersByTimeAsync(100);

    await phone.workers.stopWorkers();
    await Promise.all([download, flushWorkers()]);

    expect(phone.files.listPaths()).toEqual([]);
  });
});

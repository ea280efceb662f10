import { buildJpeg } from "@test/builders/jpeg";
import { buildDraft } from "@test/builders/records";
import { FakeImagePicker } from "@test/fakes/FakeImagePicker";
import { FakeImages } from "@test/fakes/FakeImages";
import { InMemoryFiles } from "@test/fakes/InMemoryFiles";
import { openTestStore } from "@test/test-store";
import { decode } from "jpeg-js";
import { listSessionPhotos } from "@/lib/database/repositories/photo-repository";
import {
  discardDraft,
  insertDraft,
  updateDraft,
} from "@/lib/database/repositories/session-draft-repository";
import { importPhotos } from "./import-photos";
import type { ImportStatus } from "./import-status";

const SESSION_ID = "session";
const NOT_AN_IMAGE = new Uint8Array([1, 2, 3]);

const createFixture = async () => {
  const files = new InMemoryFiles();
  const store = await openTestStore();
  await store.write((db) => insertDraft(db, buildDraft({ id: SESSION_ID })));
  const picker = new FakeImagePicker(files);
  const statuses: ImportStatus[] = [];

  const importImages = async (images: Parameters<FakeImagePicker["setNextResult"]>[0]) => {
    picker.setNextResult(images);
    await importPhotos(
      { userId: "user", store, files, images: new FakeImages(files) },
      { sessionId: SESSION_ID, pickedImages: await picker.pickFromLibrary(images.length) },
      (_sessionId, status) => statuses.push(status),
    );
    return store.read((db) => listSessionPhotos(db, [SESSION_ID]));
  };

  return { files, store, statuses, importImages };
};

it("stores a 2048 px JPEG and a 512 px thumbnail", async () => {
  const { files, importImages } = await createFixture();

  const photos = await importImages([{ bytes: buildJpeg({ width: 4096, height: 16 }) }]);

  const storedImages = files
    .listPaths()
    .map((path) => decode(files.readBytes(files.getFileUri(path))));
  expect(photos).toMatchObject([{ width: 2048, height: 8 }]);
  expect(storedImages.map(({ width }) => width)).toEqual([2048, 512]);
});

it("does not enlarge a small image", async () => {
  const { importImages } = await createFixture();

  const photos = await importImages([{ bytes: buildJpeg({ width: 40, height: 30 }) }]);

  expect(photos).toMatchObject([{ width: 40, height: 30 }]);
});

it("has both files in the document directory before it writes their relative paths", async () => {
  const { files, store, importImages } = await createFixture();
  let pathsAtWrite: string[] = [];
  store.subscribe(() => {
    pathsAtWrite = files.listPaths();
  });

  const [photo] = await importImages([{}]);

  expect(pathsAtWrite).toEqual([photo?.filePath, photo?.thumbnailPath]);
});

it("appends photos in the order in which they were chosen", async () => {
  const { importImages } = await createFixture();
  await importImages([{ bytes: buildJpeg({ width: 30 }) }]);

  const photos = await importImages([20, 10].map((width) => ({ bytes: buildJpeg({ width }) })));

  expect(photos.map(({ width }) => width)).toEqual([30, 20, 10]);
});

it("keeps the capture time of a library photo", async () => {
  const { importImages } = await createFixture();

  const photos = await importImages([{ capturedAt: "2026-08-01T15:00:00.000Z" }]);

  expect(photos).toMatchObject([{ takenAt: "2026-08-01T15:00:00.000Z" }]);
});

it.each([
  { endedAt: null, expectedTypes: ["scene", "progress"] },
  { endedAt: "2027-06-12T10:00:00.000Z", expectedTypes: ["progress", "finished"] },
])(
  "marks photos as $expectedTypes when the timer's endedAt is $endedAt",
  async ({ endedAt, expectedTypes }) => {
    const { store, importImages } = await createFixture();
    const times = { startedAt: "2027-06-12T09:00:00.000Z", endedAt };
    await store.write((db) => updateDraft(db, SESSION_ID, times));

    const photos = await importImages([
      { capturedAt: "2027-06-12T09:01:00.000Z" },
      { capturedAt: "2027-06-12T09:40:00.000Z" },
    ]);

    expect(photos.map(({ photoType }) => photoType)).toEqual(expectedTypes);
  },
);

it("reports its progress through the images", async () => {
  const { statuses, importImages } = await createFixture();

  await importImages([{}, {}]);

  expect(statuses.map(({ progress }) => progress)).toEqual([
    { imageNumber: 1, imageCount: 2 },
    { imageNumber: 2, imageCount: 2 },
    null,
  ]);
});

it("adds the other images when one is unreadable", async () => {
  const { statuses, importImages } = await createFixture();

  const photos = await importImages([{}, { bytes: NOT_AN_IMAGE }, {}]);

  expect(photos).toHaveLength(2);
  expect(statuses.at(-1)?.failures).toMatchObject([{ reason: "unreadable", imageNumber: 2 }]);
});

it("writes no record when the disk is full", async () => {
  const { files, statuses, importImages } = await createFixture();
  files.isDiskFull = true;

  const photos = await importImages([{}]);

  expect(photos).toEqual([]);
  expect(statuses.at(-1)?.failures).toMatchObject([{ reason: "storage" }]);
});

it("leaves no file when the record cannot be written", async () => {
  const { files, store, importImages } = await createFixture();
  jest.spyOn(store, "write").mockRejectedValue(new Error("database or disk is full"));

  await importImages([{}]);

  expect(files.listPaths()).toEqual([]);
});

it("leaves no file when its draft is discarded during the import", async () => {
  const { files, store, importImages } = await createFixture();

  const pendingImport = importImages([{}, {}]);
  await store.write((db) => discardDraft(db, SESSION_ID));
  await pendingImport;

  expect(files.listPaths()).toEqual([]);
});

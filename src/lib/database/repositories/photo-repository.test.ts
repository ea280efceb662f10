import { buildPhoto } from "@test/builders/records";
import { openTestStore } from "@test/test-store";
import type { LocalPhoto } from "@/domain/records/photo";
import {
  findPhoto,
  insertPhoto,
  listSessionPhotos,
  moveSessionPhoto,
  replacePhoto,
  setPhotoStarred,
} from "./photo-repository";

const SESSION_ID = "session";

const DETAILS = {
  takenAt: "2027-06-01T08:00:00.000Z",
  photoType: "finished",
  sessionOrder: "a3",
  inPortfolio: true,
  portfolioOrder: "a5",
  artworkTitle: "Low tide",
  artworkSurface: "Paper",
  artworkDimensions: "18 × 24 cm",
  collectionIds: ["coast"],
} satisfies Partial<LocalPhoto>;

const CROPPED_IMAGE = {
  id: "cropped",
  width: 800,
  height: 600,
  filePath: "cropped-full.jpg",
  thumbnailPath: "cropped-thumbnail.jpg",
};

const openStoreWithPhotos = async (photos: Partial<LocalPhoto>[]) => {
  const store = await openTestStore();
  for (const photo of photos) {
    await store.write((db) => insertPhoto(db, buildPhoto({ sessionId: SESSION_ID, ...photo })));
  }
  return { store, listPhotos: () => store.read((db) => listSessionPhotos(db, [SESSION_ID])) };
};

describe("replacePhoto", () => {
  it("leaves one new photo, with the original's details, waiting for upload", async () => {
    const { store, listPhotos } = await openStoreWithPhotos([
      { ...DETAILS, id: "original", storageKey: "key", uploadState: "done" },
    ]);

    await store.write((db) => replacePhoto(db, "original", CROPPED_IMAGE));

    expect(await listPhotos()).toMatchObject([
      { ...DETAILS, ...CROPPED_IMAGE, storageKey: null, uploadState: "pending" },
    ]);
  });

  it("refuses to replace the same original twice", async () => {
    const { store, listPhotos } = await openStoreWithPhotos([{ id: "original" }]);
    await store.write((db) => replacePhoto(db, "original", CROPPED_IMAGE));

    const secondWrite = store.write((db) =>
      replacePhoto(db, "original", { ...CROPPED_IMAGE, id: "duplicate" }),
    );

    await expect(secondWrite).rejects.toThrow("originalId original is deleted or does not exist");
    expect(await listPhotos()).toMatchObject([{ id: "cropped" }]);
  });
});

describe("moveSessionPhoto", () => {
  it("moves a photo between two that have the same key", async () => {
    const { store, listPhotos } = await openStoreWithPhotos([
      { id: "a", sessionOrder: "a0" },
      { id: "b", sessionOrder: "a0" },
      { id: "c", sessionOrder: "a1" },
    ]);

    await store.write((db) => moveSessionPhoto(db, SESSION_ID, { itemId: "c", previousId: "a" }));

    expect(await listPhotos()).toMatchObject([{ id: "a" }, { id: "c" }, { id: "b" }]);
  });
});

describe("setPhotoStarred", () => {
  it("puts a newly starred photo before every piece", async () => {
    const { store } = await openStoreWithPhotos([
      { inPortfolio: true, portfolioOrder: "a0" },
      { inPortfolio: true, portfolioOrder: "Zz" },
      { id: "new" },
    ]);

    await store.write((db) => setPhotoStarred(db, "new", true));

    expect(await store.read((db) => findPhoto(db, "new"))).toMatchObject({
      inPortfolio: true,
      portfolioOrder: "Zy",
    });
  });

  it("keeps the order key and the details of an unstarred photo", async () => {
    const { store, listPhotos } = await openStoreWithPhotos([{ ...DETAILS, id: "piece" }]);

    await store.write((db) => setPhotoStarred(db, "piece", false));

    expect(await listPhotos()).toMatchObject([{ ...DETAILS, inPortfolio: false }]);
  });
});

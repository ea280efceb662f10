import { listCacheUris, readFileAtUri, writeCacheFile } from "@test/fakes/native/file-system";
import { files } from "./files";

jest.mock("expo-file-system", () => require("@test/fakes/native/file-system").fakeFileSystem);

const PHOTO_PATH = "photos/user-1/photo.jpg";

const readPhotoBytes = () => [...readFileAtUri(files.getFileUri(PHOTO_PATH))];

describe("files", () => {
  it("creates the parent directories of a written file", async () => {
    await files.writeFile(PHOTO_PATH, Uint8Array.of(1, 2));

    expect(readPhotoBytes()).toEqual([1, 2]);
  });

  it("replaces an existing file", async () => {
    await files.writeFile(PHOTO_PATH, Uint8Array.of(1, 2));

    await files.writeFile(PHOTO_PATH, Uint8Array.of(3));

    expect(readPhotoBytes()).toEqual([3]);
  });

  it("moves an imported file out of the cache", async () => {
    const sourceUri = writeCacheFile("picked.jpg", Uint8Array.of(7));

    await files.importFile(sourceUri, PHOTO_PATH);

    expect(readPhotoBytes()).toEqual([7]);
    expect(listCacheUris()).toEqual([]);
  });

  it("deletes a directory with its files", async () => {
    await files.writeFile(PHOTO_PATH, Uint8Array.of(1));

    await files.deleteDirectory("photos/user-1");

    expect(await files.hasFile(PHOTO_PATH)).toBe(false);
  });

  it.each(["deleteFile", "deleteDirectory"] as const)(
    "%s accepts a missing path",
    async (method) => {
      await expect(files[method]("photos/missing")).resolves.toBeUndefined();
    },
  );
});

import { renameSync } from "node:fs";
import { fakeFileSystem, readFileAtUri, writeCacheFile } from "@test/fakes/native/file-system";
import { createSyncFixture, flushWorkers } from "@test/sync/sync-fixture";
import { files } from "@/device/files";

jest.mock("expo-file-system", () => require("@test/fakes/native/file-system").fakeFileSystem);

const { Directory, Paths } = fakeFileSystem;

const moveDocumentDirectory = () => {
  const destination = new Directory(Paths.document, "..", "documents-after-update");
  renameSync(Paths.document.path, destination.path);
  Paths.document = destination;
};

it.each([
  ["the cache directory is emptied", () => Paths.cache.delete()],
  ["the document directory moves", moveDocumentDirectory],
])("uploads a picked photo after %s", async (_event, changeFileSystem) => {
  const { server, launchDevice } = createSyncFixture();
  const phone = await launchDevice();
  phone.files.hasFile = files.hasFile;
  phone.files.readFile = async (path) =>
    new Blob([new Uint8Array(readFileAtUri(files.getFileUri(path)))]);
  const photo = await phone.addPhoto();
  await files.importFile(writeCacheFile("picked.jpg", Uint8Array.of(7)), photo.filePath);

  changeFileSystem();
  await flushWorkers();

  expect(server.photoFiles.get(photo.id)).toEqual(Uint8Array.of(7));
});

import { readFileAtUri, writeCacheFile } from "@test/fakes/native/file-system";
import { shareAsync } from "expo-sharing";
import { sharing } from "./sharing";

jest.mock("expo-file-system", () => require("@test/fakes/native/file-system").fakeFileSystem);
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PHOTO_OPTIONS = { fileName: "harbour.jpg", mimeType: "image/jpeg" } as const;
const EXPORT_OPTIONS = { fileName: "export.json", mimeType: "application/json" } as const;

const getSharedUri = () => jest.mocked(shareAsync).mock.lastCall?.[0] ?? "";

describe("sharing", () => {
  it("shares a file under the given name", async () => {
    await sharing.shareFile(writeCacheFile("1.jpg", "pixels"), PHOTO_OPTIONS);

    expect(getSharedUri()).toMatch(/\/harbour\.jpg$/);
  });

  it("replaces the characters of a name that Android cannot open", async () => {
    await sharing.shareTextAsFile("{}", { ...EXPORT_OPTIONS, fileName: "[a]|b^.json" });

    expect(getSharedUri()).toMatch(/\/_a__b_\.json$/);
  });

  it("keeps the source file", async () => {
    const sourceUri = writeCacheFile("1.jpg", "pixels");

    await sharing.shareFile(sourceUri, PHOTO_OPTIONS);

    expect(readFileAtUri(sourceUri).toString()).toBe("pixels");
  });

  it("shares the new content when a name is used again", async () => {
    await sharing.shareFile(writeCacheFile("1.jpg", "first"), PHOTO_OPTIONS);

    await sharing.shareFile(writeCacheFile("2.jpg", "second"), PHOTO_OPTIONS);

    expect(readFileAtUri(getSharedUri()).toString()).toBe("second");
  });

  it("shares text as a file", async () => {
    await sharing.shareTextAsFile('{"spot":"Belém"}', EXPORT_OPTIONS);

    expect(readFileAtUri(getSharedUri()).toString()).toBe('{"spot":"Belém"}');
  });
});

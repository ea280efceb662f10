import { listCacheUris, readFileAtUri, writeCacheFile } from "@test/fakes/native/file-system";
import { liveReferences } from "@test/fakes/native/image-modules";
import sharp from "sharp";
import { images } from "./images";

jest.mock("expo-file-system", () => require("@test/fakes/native/file-system").fakeFileSystem);
jest.mock(
  "expo-image-manipulator",
  () => require("@test/fakes/native/image-modules").fakeImageManipulator,
);
jest.mock(
  "react-native-nitro-image",
  () => require("@test/fakes/native/image-modules").fakeNitroImage,
);

const OPTIONS = { maxEdgePx: 64, quality: 0.9 };

/** 64x32 pixels: the left half is black and the right half transparent. */
const buildSketch = () =>
  sharp({ create: { width: 32, height: 32, channels: 4, background: "black" } }).extend({
    right: 32,
    background: "transparent",
  });

const writeSketch = async (format: "jpeg" | "png" | "webp", fileName = `sketch.${format}`) =>
  writeCacheFile(fileName, await buildSketch().toFormat(format).toBuffer());

const readCornerLevels = async (uri: string) => {
  const levels = await sharp(readFileAtUri(uri)).greyscale().raw().toBuffer();
  return { topLeft: levels.at(0), bottomRight: levels.at(-1) };
};

describe("encodeJpegFile", () => {
  it.each([
    ["png", "sketch.png"],
    ["png", "sketch.jpg"],
    ["webp", "sketch.webp"],
  ] as const)("draws a transparent %s named %s on white", async (format, fileName) => {
    const sourceUri = await writeSketch(format, fileName);

    const { uri } = await images.encodeJpegFile(sourceUri, OPTIONS);

    expect(await readCornerLevels(uri)).toEqual({ topLeft: 0, bottomRight: 255 });
  });

  it.each(["jpeg", "png", "webp"] as const)(
    "writes a %s source as a reduced JPEG",
    async (format) => {
      const sourceUri = await writeSketch(format);

      const { uri } = await images.encodeJpegFile(sourceUri, { ...OPTIONS, maxEdgePx: 16 });

      expect(await sharp(readFileAtUri(uri)).metadata()).toMatchObject({
        format: "jpeg",
        width: 16,
        height: 8,
      });
    },
  );

  it("sizes an image with EXIF orientation 6 by its upright edges", async () => {
    const bytes = await buildSketch().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const sourceUri = writeCacheFile("rotated.jpg", bytes);

    const jpegFile = await images.encodeJpegFile(sourceUri, { ...OPTIONS, maxEdgePx: 16 });

    expect(jpegFile).toMatchObject({ width: 8, height: 16 });
  });

  it("crops in pixels of the rotated image", async () => {
    const sourceUri = await writeSketch("png");
    const crop = { x: 0, y: 32, width: 32, height: 32 };

    const { uri } = await images.encodeJpegFile(sourceUri, {
      ...OPTIONS,
      rotationDegrees: 90,
      crop,
    });

    expect(await readCornerLevels(uri)).toEqual({ topLeft: 255, bottomRight: 255 });
  });

  it("deletes its intermediate file", async () => {
    const sourceUri = await writeSketch("png");

    const { uri } = await images.encodeJpegFile(sourceUri, OPTIONS);

    expect(new Set(listCacheUris())).toEqual(new Set([sourceUri, uri]));
  });

  it("releases every native image", async () => {
    await images.encodeJpegFile(await writeSketch("png"), OPTIONS);

    expect(liveReferences.size).toBe(0);
  });

  it("releases its context when the source is not an image", async () => {
    const sourceUri = writeCacheFile("notes.jpg", "plain text");

    await expect(images.encodeJpegFile(sourceUri, OPTIONS)).rejects.toThrow(
      "unsupported image format",
    );

    expect(liveReferences.size).toBe(0);
  });
});

describe("encodeJpegBase64", () => {
  it("returns a JPEG", async () => {
    const base64 = await images.encodeJpegBase64(await writeSketch("jpeg"), OPTIONS);

    expect(await sharp(Buffer.from(base64, "base64")).metadata()).toMatchObject({ format: "jpeg" });
  });

  it("leaves no file in the cache", async () => {
    const sourceUri = await writeSketch("jpeg");

    await images.encodeJpegBase64(sourceUri, OPTIONS);

    expect(listCacheUris()).toEqual([sourceUri]);
  });
});

import { fileURLToPath } from "node:url";
import sharp, { type Sharp } from "sharp";
import { readFileAtUri, writeCacheFile } from "./file-system";

// The parts of expo-image-manipulator and react-native-nitro-image that src/device calls, on sharp.
// Like Android, sharp encodes the transparent pixels of a JPEG as black.

type Size = { width: number; height: number };

/** The native objects that have been created and not yet released. */
export const liveReferences = new Set<object>();

afterEach(() => liveReferences.clear());

class NativeImage {
  constructor(
    private readonly png: Buffer,
    readonly width: number,
    readonly height: number,
  ) {
    liveReferences.add(this);
  }

  static async render(pipeline: Sharp): Promise<NativeImage> {
    const { data, info } = await pipeline.png().toBuffer({ resolveWithObject: true });
    return new NativeImage(data, info.width, info.height);
  }

  async saveAsync({ format }: { format: "jpeg" | "png" }): Promise<Size & { uri: string }> {
    const bytes = await sharp(this.png).toFormat(format).toBuffer();
    const uri = writeCacheFile(`${crypto.randomUUID()}.${format}`, bytes);
    return { uri, width: this.width, height: this.height };
  }

  async saveToFileAsync(uri: string, _format: "jpg", quality: number): Promise<void> {
    await sharp(this.png).jpeg({ quality }).toFile(fileURLToPath(uri));
  }

  renderIntoAsync(image: NativeImage, left: number, top: number): Promise<NativeImage> {
    return NativeImage.render(sharp(this.png).composite([{ input: image.png, left, top }]));
  }

  release(): void {
    liveReferences.delete(this);
  }

  dispose(): void {
    this.release();
  }
}

class ManipulatorContext {
  private readonly steps = [(pipeline: Sharp): Sharp => pipeline.autoOrient()];

  constructor(private readonly sourceUri: string) {
    liveReferences.add(this);
  }

  rotate(degrees: number): this {
    this.steps.push((pipeline) => pipeline.rotate(degrees));
    return this;
  }

  crop({ originX, originY, ...size }: Size & { originX: number; originY: number }): this {
    this.steps.push((pipeline) => pipeline.extract({ left: originX, top: originY, ...size }));
    return this;
  }

  resize(size: Size): this {
    this.steps.push((pipeline) => pipeline.resize({ ...size, fit: "fill" }));
    return this;
  }

  async renderAsync(): Promise<NativeImage> {
    let bytes = readFileAtUri(this.sourceUri);
    for (const applyStep of this.steps) {
      bytes = await applyStep(sharp(bytes)).png().toBuffer();
    }
    return NativeImage.render(sharp(bytes));
  }

  release(): void {
    liveReferences.delete(this);
  }
}

export const fakeImageManipulator = {
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: { manipulate: (uri: string) => new ManipulatorContext(uri) },
};

export const fakeNitroImage = {
  Images: {
    loadFromFileAsync: (uri: string) => NativeImage.render(sharp(readFileAtUri(uri))),
    createBlankImageAsync: (
      width: number,
      height: number,
      _hasAlpha: boolean,
      { r, g, b, a }: Record<"r" | "g" | "b" | "a", number>,
    ) => {
      const background = { r: r * 255, g: g * 255, b: b * 255, alpha: a };
      return NativeImage.render(sharp({ create: { width, height, channels: 4, background } }));
    },
  },
};

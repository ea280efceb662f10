import { buildJpeg } from "@test/builders/jpeg";
import type { ImagePickerService, PickedImage } from "@/lib/services/image.types";
import type { InMemoryFiles } from "./InMemoryFiles";

/** `bytes` defaults to a small JPEG, so `{}` is one ordinary photo. */
type ImageFixture = Partial<Omit<PickedImage, "uri"> & { bytes: Uint8Array<ArrayBuffer> }>;

/** Returns each result once; with none set, it behaves as if the user cancelled. */
export class FakeImagePicker implements ImagePickerService {
  readonly openedSources: ("camera" | "library")[] = [];

  private nextResult: PickedImage[] = [];
  private pendingResult: PickedImage[] = [];

  constructor(private readonly files: InMemoryFiles) {}

  takePhoto = async (): Promise<PickedImage[]> => {
    this.openedSources.push("camera");
    return this.nextResult.splice(0).slice(0, 1);
  };

  pickFromLibrary = async (maxCount: number): Promise<PickedImage[]> => {
    this.openedSources.push("library");
    return this.nextResult.splice(0).slice(0, maxCount);
  };

  takePendingResult = async (): Promise<PickedImage[]> => this.pendingResult.splice(0);

  setNextResult(images: ImageFixture[]): void {
    this.nextResult = this.writeImages(images);
  }

  setPendingResult(images: ImageFixture[]): void {
    this.pendingResult = this.writeImages(images);
  }

  private writeImages(images: ImageFixture[]): PickedImage[] {
    return images.map(({ bytes = buildJpeg(), fileName = null, capturedAt = null }) => ({
      uri: this.files.writeTemporaryFile(bytes),
      fileName,
      capturedAt,
    }));
  }
}

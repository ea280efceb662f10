import * as ImagePicker from "expo-image-picker";
import { imagePicker } from "./image-picker";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
}));

const nativePicker = jest.mocked(ImagePicker);

const buildResult = (
  ...assets: Partial<ImagePicker.ImagePickerAsset>[]
): ImagePicker.ImagePickerResult => ({
  canceled: false,
  assets: assets.map((asset) => ({ uri: "file:///photo.jpg", width: 4, height: 3, ...asset })),
});

describe("imagePicker", () => {
  it("returns no image when the user cancels", async () => {
    nativePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await imagePicker.takePhoto()).toEqual([]);
  });

  it("returns the capture time and no other EXIF tag", async () => {
    const exif = { DateTimeOriginal: "2027:03:01 10:00:00", GPSLatitude: 38.7 };
    nativePicker.launchCameraAsync.mockResolvedValue(buildResult({ fileName: "IMG_1.jpg", exif }));

    expect(await imagePicker.takePhoto()).toEqual([
      { uri: "file:///photo.jpg", fileName: "IMG_1.jpg", capturedAt: "2027-03-01T10:00:00.000Z" },
    ]);
  });

  it("returns at most maxCount images when the system picker ignores the limit", async () => {
    nativePicker.launchImageLibraryAsync.mockResolvedValue(buildResult({}, {}, {}));

    expect(await imagePicker.pickFromLibrary(2)).toHaveLength(2);
  });

  it("returns the image that was pending when Android killed the app", async () => {
    nativePicker.getPendingResultAsync.mockResolvedValue(buildResult({}));

    expect(await imagePicker.takePendingResult()).toEqual([
      { uri: "file:///photo.jpg", fileName: null, capturedAt: null },
    ]);
  });

  it("returns no image when no result is pending", async () => {
    nativePicker.getPendingResultAsync.mockResolvedValue(null);

    expect(await imagePicker.takePendingResult()).toEqual([]);
  });

  it("rejects with the code of a pending error", async () => {
    nativePicker.getPendingResultAsync.mockResolvedValue({ code: "E_READ", message: "unreadable" });

    await expect(imagePicker.takePendingResult()).rejects.toThrow("E_READ");
  });
});

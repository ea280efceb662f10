import type { LocalPhoto, PhotoSize } from "@/domain/records/photo";
import { useAccount } from "@/lib/account/AccountContext";
import { useServices } from "@/lib/services/ServicesContext";

/** Resolves to the file's URI. Rejects when it is not on this device and cannot be downloaded. */
type LoadPhotoFile = (photo: LocalPhoto, size: PhotoSize) => Promise<string>;

export const usePhotoFileLoader = (): LoadPhotoFile => {
  const { files } = useServices();
  const { photoDownloader } = useAccount();
  return async (photo, size) =>
    files.getFileUri(await photoDownloader.getPhotoFilePath(photo, size));
};

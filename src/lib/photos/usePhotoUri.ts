import { useQuery } from "@tanstack/react-query";
import type { LocalPhoto, PhotoSize } from "@/domain/records/photo";
import { useAccount } from "@/lib/account/AccountContext";
import { useServices } from "@/lib/services/ServicesContext";
import { PATH_FIELDS } from "./photo-paths";

const DOWNLOAD_RETRY_INTERVAL_MS = 30_000;

export type PhotoUri = {
  /** Null while no file of the photo is on this device. */
  uri: string | null;
  /** The requested size is downloading. With a null `uri`, false means that it is unavailable. */
  isLoading: boolean;
  /** The last download of the requested size failed, and no retry is in progress. */
  isError: boolean;
};

const useFileUri = (photo: LocalPhoto, size: PhotoSize): PhotoUri => {
  const { files } = useServices();
  const { photoDownloader } = useAccount();
  const localPath = photo[PATH_FIELDS[size]];
  const download = useQuery({
    queryKey: ["photoFile", photo.id, size],
    queryFn: () => photoDownloader.getPhotoFilePath(photo, size),
    enabled: localPath === null && photo.uploadState === "done",
    refetchInterval: ({ state }) => (state.status === "error" ? DOWNLOAD_RETRY_INTERVAL_MS : false),
  });
  const path = localPath ?? download.data;
  return path === undefined
    ? { uri: null, isLoading: download.isLoading && !download.isFetched, isError: download.isError }
    : { uri: files.getFileUri(path), isLoading: false, isError: false };
};

/** Downloads the file if it is missing. Until a full image is here, `uri` is its thumbnail's. */
export const usePhotoUri = (photo: LocalPhoto, size: PhotoSize): PhotoUri => {
  const file = useFileUri(photo, size);
  const thumbnail = useFileUri(photo, "thumbnail");
  return { ...file, uri: file.uri ?? thumbnail.uri };
};

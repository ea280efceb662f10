import { ApiError, HTTP_STATUS, NetworkError } from "@/lib/api/api-error";
import { i18n } from "@/lib/i18n/i18n";

/** Explains why a photo's file could not be downloaded or opened. */
export const getPhotoErrorMessage = (error: unknown): string => {
  if (error instanceof NetworkError) {
    return i18n.t("photos.errors.offline");
  }
  if (error instanceof ApiError) {
    return error.status === HTTP_STATUS.notFound
      ? i18n.t("photos.errors.notUploaded")
      : i18n.t("photos.errors.server");
  }
  return i18n.t("photos.errors.unreadable");
};

import type { UploadFailure } from "@/domain/records/photo";
import { ApiError, HTTP_STATUS, NetworkError } from "@/lib/api/api-error";

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

export const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

const isTransientStatus = (status: number): boolean =>
  status >= HTTP_STATUS.internalServerError ||
  status === HTTP_STATUS.requestTimeout ||
  status === HTTP_STATUS.tooManyRequests;

/** An error that is not the API client's comes from reading the file. */
export const classifyUploadError = (error: unknown): UploadFailure => {
  if (error instanceof NetworkError) {
    return error.isTimeout ? "timeout" : "network";
  }
  if (error instanceof ApiError) {
    return isTransientStatus(error.status) ? "server" : "rejected";
  }
  return "missingFile";
};

/** Returns null when no automatic retry follows. `failureCount` includes this failure. */
export const getRetryDelayMs = (failure: UploadFailure, failureCount: number): number | null => {
  const isPermanent = failure === "rejected" || failure === "missingFile";
  return isPermanent ? null : (RETRY_DELAYS_MS[failureCount - 1] ?? null);
};

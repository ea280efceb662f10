import { type QueryKey, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

export type ImportFailure = {
  reason: "unreadable" | "storage";
  /** The image's one-based index in the selection. */
  imageNumber: number;
  fileName: string | null;
};

export type ImportProgress = { imageNumber: number; imageCount: number };

/** `progress` is null when no import is running. */
export type ImportStatus = { progress: ImportProgress | null; failures: ImportFailure[] };

export const IDLE_IMPORT_STATUS: ImportStatus = { progress: null, failures: [] };

export type SetImportStatus = (sessionId: string, status: ImportStatus) => void;

// An import outlives the screen that started it, so its status is kept in the account's cache.
const getQueryKey = (sessionId: string): QueryKey => ["photoImport", sessionId];

export const useImportStatus = (sessionId: string): ImportStatus => {
  const query = useQuery<ImportStatus>({ queryKey: getQueryKey(sessionId), queryFn: skipToken });
  return query.data ?? IDLE_IMPORT_STATUS;
};

export const useSetImportStatus = (): SetImportStatus => {
  const queryClient = useQueryClient();
  return (sessionId, status) => queryClient.setQueryData(getQueryKey(sessionId), status);
};

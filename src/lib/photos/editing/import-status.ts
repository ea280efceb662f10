import { create } from "zustand";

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

// An import outlives the screen that started it, and the session's next screen shows its status.
const useStatusesBySessionId = create<Record<string, ImportStatus>>(() => ({}));

export const useImportStatus = (sessionId: string): ImportStatus =>
  useStatusesBySessionId((statuses) => statuses[sessionId] ?? IDLE_IMPORT_STATUS);

export const setImportStatus = (sessionId: string, status: ImportStatus): void =>
  useStatusesBySessionId.setState({ [sessionId]: status });

import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { createPastDraft } from "@/domain/sessions/draft";
import {
  findDraft,
  insertDraft,
  readDraftDefaults,
} from "@/lib/database/repositories/session-draft-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";

/** Opens the form for a past session, continuing the unsaved one if there is one. */
export const useLogPastSession = (): (() => void) => {
  const createMutation = useLocalMutation(async (db) => {
    if ((await findDraft(db, "past")) === null) {
      await insertDraft(db, createPastDraft(randomUUID(), await readDraftDefaults(db), new Date()));
    }
  });

  return () =>
    createMutation.mutate(undefined, { onSuccess: () => router.navigate("/drafts/past") });
};

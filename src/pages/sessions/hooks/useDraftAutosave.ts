import { useNavigation } from "expo-router";
import { useEffect, useRef } from "react";
import type { SessionDraft } from "@/domain/records/session";
import {
  deletePastDraftIfBlank,
  updateDraft,
} from "@/lib/database/repositories/session-draft-repository";
import { useImportStatus } from "@/lib/photos/editing/import-status";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import type { SessionFormValues } from "../form/session-schema";
import { toEditableFields } from "../form/session-schema";
import type { SessionFormApi } from "../form/useSessionForm";

/**
 * Writes each change to the draft, so the form survives a kill. A past session that the user
 * opens and closes without entering anything leaves no draft behind.
 */
export const useDraftAutosave = (
  { id, origin }: SessionDraft,
  { subscribe }: SessionFormApi,
): void => {
  const navigation = useNavigation();
  const isImporting = useImportStatus(id).progress !== null;
  const hasChangedRef = useRef(false);
  const { mutate: storeValues } = useLocalMutation((db, values: SessionFormValues) =>
    updateDraft(db, id, toEditableFields(values)),
  );
  const { mutate: deleteIfBlank } = useLocalMutation(deletePastDraftIfBlank);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          hasChangedRef.current = true;
          storeValues(values);
        },
      }),
    [subscribe, storeValues],
  );

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (origin === "past" && !hasChangedRef.current && !isImporting) {
          deleteIfBlank();
        }
      }),
    [navigation, origin, isImporting, deleteIfBlank],
  );
};

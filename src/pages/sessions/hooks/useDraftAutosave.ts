import { useMutation } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import type { SessionDraft } from "@/domain/records/session";
import { useAccount } from "@/lib/account/AccountContext";
import {
  deletePastDraftIfBlank,
  updateDraft,
} from "@/lib/database/repositories/session-draft-repository";
import { useImportStatus } from "@/lib/photos/editing/import-status";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import type { SessionFormValues } from "../form/session-schema";
import { toEditableFields } from "../form/session-schema";
import type { SessionFormApi } from "../form/useSessionForm";

/** `hasFailed` means that the form holds changes which the draft lacks. */
type AutosaveStatus = { hasFailed: boolean };

/**
 * Writes each change to the draft, so the form survives a kill. A past session that the user
 * opens and closes without entering anything leaves no draft behind.
 */
export const useDraftAutosave = (
  { id, origin }: SessionDraft,
  { subscribe }: SessionFormApi,
): AutosaveStatus => {
  const { store } = useAccount();
  const navigation = useNavigation();
  const isImporting = useImportStatus(id).progress !== null;
  const hasChangedRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);
  const { mutate: storeValues } = useMutation({
    mutationFn: (values: SessionFormValues) =>
      store.write((db) => updateDraft(db, id, toEditableFields(values))),
    onSettled: (_result, error) => setHasFailed(error !== null),
    // Each keystroke is a write, so only the first of consecutive failures shows the toast.
    meta: hasFailed ? undefined : { isLocalWrite: true },
  });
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

  return { hasFailed };
};

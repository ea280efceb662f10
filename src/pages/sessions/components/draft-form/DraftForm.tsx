import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EndedDraft } from "@/domain/sessions/timer";
import {
  saveDraftAsSession,
  updateDraft,
} from "@/lib/database/repositories/session-draft-repository";
import { undoTimerStop } from "@/lib/database/repositories/session-timer-repository";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { toEditableFields } from "../../form/session-schema";
import { useSessionForm } from "../../form/useSessionForm";
import { useDateFromPhotos } from "../../hooks/useDateFromPhotos";
import { useDraftAutosave } from "../../hooks/useDraftAutosave";
import { DiscardDraftButton } from "../discard-draft-button/DiscardDraftButton";
import { SessionForm } from "../session-form/SessionForm";

export const DraftForm = ({ draft }: { draft: EndedDraft }): ReactElement => {
  const { t } = useTranslation();
  const isPast = draft.origin === "past";
  const form = useSessionForm(draft);
  const saveMutation = useLocalMutation(saveDraftAsSession);
  const reopenMutation = useLocalMutation(async (db) => {
    // The last autosave may have failed.
    await updateDraft(db, draft.id, toEditableFields(form.getValues()));
    await undoTimerStop(db);
  });
  const applyPhotoDates = useDateFromPhotos(form);
  const autosave = useDraftAutosave(draft, form);
  const { releaseGuard, leaveScreen } = useDiscardGuard(autosave.hasFailed);

  const showSummary = (): void => {
    playHaptic("success");
    releaseGuard();
    router.dismissTo({ pathname: "/", params: { savedSessionId: draft.id } });
  };

  return (
    <>
      <ScreenHeader title={t("sessions.form.title")} exitType="close">
        <DiscardDraftButton draftId={draft.id} onDiscarded={leaveScreen} />
      </ScreenHeader>
      <SessionForm
        sessionId={draft.id}
        form={form}
        areTimesFirst={isPast}
        onPhotosAdded={isPast ? applyPhotoDates : undefined}
        isSaving={saveMutation.isPending}
        onSave={(fields) =>
          saveMutation.mutate({ ...draft, ...fields }, { onSuccess: showSummary })
        }
      >
        {!isPast && (
          <LinkButton label={t("sessions.form.reopenTimer")} onPress={reopenMutation.mutate} />
        )}
      </SessionForm>
    </>
  );
};

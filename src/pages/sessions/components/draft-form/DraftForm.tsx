import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EndedDraft } from "@/domain/sessions/timer";
import { saveDraftAsSession } from "@/lib/database/repositories/session-draft-repository";
import { undoTimerStop } from "@/lib/database/repositories/session-timer-repository";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { useSessionForm } from "../../form/useSessionForm";
import { useDateFromPhotos } from "../../hooks/useDateFromPhotos";
import { useDraftAutosave } from "../../hooks/useDraftAutosave";
import { SessionForm } from "../session-form/SessionForm";

export const DraftForm = ({ draft }: { draft: EndedDraft }): ReactElement => {
  const { t } = useTranslation();
  const isPast = draft.origin === "past";
  const form = useSessionForm(draft);
  const saveMutation = useLocalMutation(saveDraftAsSession);
  const reopenMutation = useLocalMutation(undoTimerStop);
  const applyPhotoDates = useDateFromPhotos(form);
  useDraftAutosave(draft, form);

  const showSummary = (): void => {
    playHaptic("success");
    router.dismissTo({ pathname: "/", params: { savedSessionId: draft.id } });
  };

  return (
    <SessionForm
      sessionId={draft.id}
      form={form}
      areTimesFirst={isPast}
      onPhotosAdded={isPast ? applyPhotoDates : undefined}
      isSaving={saveMutation.isPending}
      onSave={(fields) => saveMutation.mutate({ ...draft, ...fields }, { onSuccess: showSummary })}
    >
      {!isPast && (
        <LinkButton label={t("sessions.form.reopenTimer")} onPress={reopenMutation.mutate} />
      )}
    </SessionForm>
  );
};

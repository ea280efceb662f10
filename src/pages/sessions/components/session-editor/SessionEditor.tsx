import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Session } from "@/domain/records/session";
import { calculateDurationMin } from "@/domain/sessions/session-times";
import { updateSession } from "@/lib/database/repositories/session-repository";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import type { EditableFields } from "../../form/session-schema";
import { useSessionForm } from "../../form/useSessionForm";
import { useDeleteSession } from "../../hooks/useDeleteSession";
import { SessionForm } from "../session-form/SessionForm";

// The form and, beneath it, the deleted session's detail screen.
const DELETED_SESSION_SCREEN_COUNT = 2;

export const SessionEditor = ({ session }: { session: Session }): ReactElement => {
  const { t } = useTranslation();
  const form = useSessionForm(session);
  const { isDirty } = useFormState({ control: form.control });
  const { releaseGuard, leaveScreen } = useDiscardGuard(isDirty);
  const saveMutation = useLocalMutation((db, fields: EditableFields) =>
    updateSession(db, session.id, { ...fields, durationMin: calculateDurationMin(fields) }),
  );

  const closeAfterSave = (): void => {
    playHaptic("success");
    leaveScreen();
  };

  const requestDelete = useDeleteSession(session.id, () => {
    releaseGuard();
    router.dismiss(DELETED_SESSION_SCREEN_COUNT);
  });

  return (
    <>
      <ScreenHeader title={t("sessions.form.title")} exitType="close">
        <IconButton
          icon={Trash}
          accessibilityLabel={t("sessions.delete.action")}
          onPress={requestDelete}
        />
      </ScreenHeader>
      <SessionForm
        sessionId={session.id}
        form={form}
        isSaving={saveMutation.isPending}
        onSave={(fields) => saveMutation.mutate(fields, { onSuccess: closeAfterSave })}
      />
    </>
  );
};

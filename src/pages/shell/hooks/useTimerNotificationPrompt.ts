import { useEffect, useEffectEvent } from "react";
import { usePermission } from "@/lib/queries/usePermission";
import { useDraftQuery } from "@/shared/hooks/useDraftQuery";

/** Requests the notification permission when the first timer starts, for "Still painting?". */
export const useTimerNotificationPrompt = (): void => {
  const { status, requestPermission } = usePermission("notifications");
  const { data: timerDraft } = useDraftQuery("timer");
  const shouldPrompt = status === "undetermined" && Boolean(timerDraft);
  const showPrompt = useEffectEvent(requestPermission);

  useEffect(() => {
    if (shouldPrompt) {
      void showPrompt();
    }
  }, [shouldPrompt]);
};

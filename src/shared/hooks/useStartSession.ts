import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/lib/account/AccountContext";
import type { StartOptions } from "@/lib/database/repositories/session-timer-repository";
import { startTimer } from "@/lib/database/repositories/session-timer-repository";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { showToast } from "@/shared/ui/toast-host/toast-store";

/** Starts the timer and opens it. A timer that is already running gets `options` instead. */
export const useStartSession = (): ((options?: StartOptions) => void) => {
  const { t } = useTranslation();
  const { store } = useAccount();

  // The caller may unmount as soon as the draft exists, and only a callback given here outlives it.
  const startMutation = useMutation({
    meta: { isLocalWrite: true },
    mutationFn: ({ draftId, options }: { draftId: string; options: StartOptions }) =>
      store.write((db) => startTimer(db, draftId, options)),
    onSuccess: (outcome) => {
      if (outcome === "unsaved") {
        showToast({ message: t("sessions.timer.saveFirst") });
      }
      if (outcome === "started") {
        playHaptic("impact");
      }
      router.navigate("/timer");
    },
  });

  return (options = {}) => startMutation.mutate({ draftId: randomUUID(), options });
};

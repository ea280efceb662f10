import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/lib/account/AccountContext";
import type { StartOptions } from "@/lib/database/repositories/session-timer-repository";
import {
  applyDetectedSpot,
  startTimer,
} from "@/lib/database/repositories/session-timer-repository";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { showToast } from "@/shared/ui/toast-host/toast-store";
import { useDetectSpot } from "./useDetectSpot";

/** Starts the timer and opens it. A timer that is already running gets `options` instead. */
export const useStartSession = (): ((options?: StartOptions) => void) => {
  const { t } = useTranslation();
  const { store } = useAccount();
  const detectSpot = useDetectSpot();

  const autoSpotMutation = useMutation({
    meta: { isLocalWrite: true },
    mutationFn: async (draftId: string) => {
      const detection = await detectSpot();
      await store.write((db) => applyDetectedSpot(db, draftId, detection));
    },
  });

  // The caller may unmount as soon as the draft exists, and only a callback given here outlives it.
  const startMutation = useMutation({
    meta: { isLocalWrite: true },
    mutationFn: ({ draftId, options }: { draftId: string; options: StartOptions }) =>
      store.write((db) => startTimer(db, draftId, options)),
    onSuccess: (outcome, { draftId }) => {
      if (outcome === "unsaved") {
        showToast({ message: t("sessions.timer.saveFirst") });
      }
      if (outcome === "started") {
        playHaptic("impact");
        autoSpotMutation.mutate(draftId);
      }
      router.navigate("/timer");
    },
  });

  return (options = {}) => startMutation.mutate({ draftId: randomUUID(), options });
};

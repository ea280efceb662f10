import { useEffect, useEffectEvent } from "react";
import {
  type DeviceValue,
  readDeviceValue,
  writeDeviceValue,
} from "@/lib/database/repositories/device-value-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { usePermission } from "@/lib/queries/usePermission";
import { useDraftQuery } from "@/shared/hooks/useDraftQuery";

// The status cannot tell: Android reports "denied" both before and after the first refusal.
const HAS_PROMPTED: DeviceValue<boolean> = {
  key: "hasPromptedForNotifications",
  defaultValue: false,
};

/** Requests the notification permission when the first timer starts, for "Still painting?". */
export const useTimerNotificationPrompt = (): void => {
  const { status, requestPermission } = usePermission("notifications");
  const { data: timerDraft } = useDraftQuery("timer");
  const canPrompt = Boolean(timerDraft) && (status === "undetermined" || status === "denied");

  const { mutate: recordPrompt } = useLocalMutation(async (db) => {
    const isFirstPrompt = !(await readDeviceValue(db, HAS_PROMPTED));
    if (isFirstPrompt) {
      await writeDeviceValue(db, HAS_PROMPTED, true);
    }
    return isFirstPrompt;
  });

  const promptOnce = useEffectEvent(() =>
    recordPrompt(undefined, { onSuccess: (isFirstPrompt) => isFirstPrompt && requestPermission() }),
  );

  useEffect(() => {
    if (canPrompt) {
      promptOnce();
    }
  }, [canPrompt]);
};

import { useEntitlementRefresh } from "@/lib/billing/useEntitlementRefresh";
import { usePickerRecovery } from "@/lib/photos/editing/usePickerRecovery";
import { useAchievementAwards } from "@/shared/hooks/useAchievementAwards";
import { useNotificationSchedule } from "../../hooks/useNotificationSchedule";
import { useResumeSession } from "../../hooks/useResumeSession";
import { useTimerNotificationPrompt } from "../../hooks/useTimerNotificationPrompt";
import { useTimeZoneUpdate } from "../../hooks/useTimeZoneUpdate";

/** Runs the hooks that work for as long as a user is signed in, whichever screen shows. */
export const BackgroundTasks = (): null => {
  useAchievementAwards();
  useEntitlementRefresh();
  useNotificationSchedule();
  usePickerRecovery();
  useResumeSession();
  useTimerNotificationPrompt();
  useTimeZoneUpdate();
  return null;
};

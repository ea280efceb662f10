import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatTime } from "@/lib/i18n/format-date";
import { usePermission } from "@/lib/queries/usePermission";
import { useProfile } from "@/lib/settings/user-settings";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ReminderSheet } from "../reminder-sheet/ReminderSheet";

export const ReminderRow = (): ReactElement => {
  const { t } = useTranslation();
  const profile = useProfile();
  const { status, openSettings } = usePermission("notifications");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Android also reports "denied" before the first request, when no reminder has been asked for.
  if (status === "blocked" || (status === "denied" && profile.reminderTime !== null)) {
    return (
      <LinkRow
        icon={BellOff}
        label={t("profile.reminder.title")}
        description={t("profile.reminder.blocked")}
        onPress={openSettings}
      />
    );
  }

  // A time that another device set has no effect here until this one grants the permission.
  const activeTime = status === "granted" ? profile.reminderTime : null;
  return (
    <>
      <LinkRow
        icon={Bell}
        label={t("profile.reminder.title")}
        value={
          activeTime === null
            ? t("profile.reminder.off")
            : formatTime(`1970-01-01T${activeTime}:00.000Z`, 0)
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReminderSheet activeTime={activeTime} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

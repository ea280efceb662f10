import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import Bell from "lucide-react-native/icons/bell";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePermission } from "@/lib/queries/usePermission";
import { useServices } from "@/lib/services/ServicesContext";
import { useProfile } from "@/lib/settings/user-settings";
import { useUpdateProfileMutation } from "@/lib/settings/useUpdateProfileMutation";
import { useToday } from "@/shared/hooks/useToday";
import { Button } from "@/shared/ui/button/Button";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";
import { Text } from "@/shared/ui/text/Text";

const DEFAULT_REMINDER_TIME = "19:00";

type ReminderSheetProps = { activeTime: string | null; onClose: () => void };

export const ReminderSheet = ({ activeTime, onClose }: ReminderSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const profile = useProfile();
  const today = useToday();
  const { requestPermission } = usePermission("notifications");
  const { mutate: updateProfile } = useUpdateProfileMutation();

  const toggleReminder = async (isOn: boolean): Promise<void> => {
    updateProfile({ reminderTime: isOn ? (profile.reminderTime ?? DEFAULT_REMINDER_TIME) : null });
    if (isOn) {
      await requestPermission();
    }
  };

  return (
    <Sheet title={t("profile.reminder.title")} onClose={onClose}>
      <Text variant="caption" color="textSecondary">
        {t("profile.reminder.hint")}
      </Text>
      <ListGroup>
        <SwitchRow
          icon={Bell}
          label={t("profile.reminder.toggle")}
          isOn={activeTime !== null}
          onChange={toggleReminder}
        />
        {activeTime !== null && (
          <ListRow icon={Clock} label={t("profile.reminder.time")}>
            <DateTimePicker
              mode="time"
              accessibilityLabel={t("profile.reminder.timeLabel")}
              value={parseISO(`${today}T${activeTime}`)}
              onChange={(time) => updateProfile({ reminderTime: lightFormat(time, "HH:mm") })}
            />
          </ListRow>
        )}
      </ListGroup>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
};

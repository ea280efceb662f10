import { Mutex } from "async-mutex";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "@/lib/i18n/i18n";
import type { LocalNotification, NotificationService } from "@/lib/services/notification.types";

const REMINDER_CHANNEL_ID = "reminders";

// iOS truncates a trigger to whole seconds and rejects one that is then not in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

export const createReminderChannel = async (): Promise<void> => {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: i18n.t("common.reminderChannelName"),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
};

const replaceSchedule = async (notifications: LocalNotification[]): Promise<void> => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createReminderChannel();
  for (const { id, title, body, triggerAt } of notifications) {
    if (triggerAt.getTime() - Date.now() >= MIN_TRIGGER_DELAY_MS) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: REMINDER_CHANNEL_ID,
        },
      });
    }
  }
};

export const createNotifications = (): NotificationService => {
  // Without a handler, a notification that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  const mutex = new Mutex();
  return {
    replaceSchedule: (notifications) => mutex.runExclusive(() => replaceSchedule(notifications)),
  };
};

import type { LocalNotification, NotificationService } from "@/lib/services/notification.types";

export class RecordingNotifications implements NotificationService {
  scheduled: LocalNotification[] = [];

  replaceSchedule = async (notifications: LocalNotification[]): Promise<void> => {
    this.scheduled = notifications;
  };
}

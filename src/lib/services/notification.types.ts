export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
};

export type NotificationService = {
  /** Replaces every scheduled notification with `notifications`; an empty array cancels all. */
  replaceSchedule: (notifications: LocalNotification[]) => Promise<void>;
};

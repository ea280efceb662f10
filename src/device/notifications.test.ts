import * as Notifications from "expo-notifications";
import { createNotifications } from "./notifications";

const mockScheduledIds = new Set<string>();

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockScheduledIds.clear(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => mockScheduledIds.add(identifier)),
}));

jest.useFakeTimers({ now: new Date("2027-03-01T12:00:00Z") });

const buildNotification = (id: string, triggerAt = "2027-03-01T18:00:00Z") => ({
  id,
  title: "Time to paint",
  body: "Keep your streak",
  triggerAt: new Date(triggerAt),
});

describe("replaceSchedule", () => {
  it("cancels the earlier schedule", async () => {
    const notifications = createNotifications();
    await notifications.replaceSchedule([buildNotification("old")]);

    await notifications.replaceSchedule([buildNotification("new")]);

    expect([...mockScheduledIds]).toEqual(["new"]);
  });

  it("keeps only the later of two concurrent schedules", async () => {
    const notifications = createNotifications();

    await Promise.all([
      notifications.replaceSchedule([buildNotification("old")]),
      notifications.replaceSchedule([buildNotification("new")]),
    ]);

    expect([...mockScheduledIds]).toEqual(["new"]);
  });

  it("skips a notification that is due within the current second", async () => {
    await createNotifications().replaceSchedule([
      buildNotification("due", "2027-03-01T12:00:00.900Z"),
      buildNotification("later"),
    ]);

    expect([...mockScheduledIds]).toEqual(["later"]);
  });

  it("schedules on the Android channel that it creates", async () => {
    await createNotifications().replaceSchedule([buildNotification("reminder")]);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenLastCalledWith(
      "reminders",
      expect.objectContaining({ name: "Daily reminder" }),
    );
    expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
      { trigger: { channelId: "reminders" } },
    ]);
  });
});

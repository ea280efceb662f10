import { startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import { permissions } from "./permissions";

const mockGetLocationPermission = jest.fn();
const mockNotificationCalls: string[] = [];

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-constants", () => ({ expoConfig: { android: { package: "app.pochade" } } }));
jest.mock("expo-image-picker", () => ({}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: () => mockGetLocationPermission(),
}));
jest.mock("expo-intent-launcher", () => ({
  ActivityAction: { APP_NOTIFICATION_SETTINGS: "android.settings.APP_NOTIFICATION_SETTINGS" },
  startActivityAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: async () => mockNotificationCalls.push("channel"),
  requestPermissionsAsync: async () => {
    mockNotificationCalls.push("request");
    return { status: "granted", canAskAgain: true };
  },
}));

describe("permissions", () => {
  it.each([
    ["undetermined", true, "undetermined"],
    ["granted", true, "granted"],
    ["denied", true, "denied"],
    ["denied", false, "blocked"],
  ])("reports %s with canAskAgain %p as %s", async (status, canAskAgain, expectedStatus) => {
    mockGetLocationPermission.mockResolvedValue({ status, canAskAgain });

    expect(await permissions.getStatus("location")).toBe(expectedStatus);
  });

  it("creates the Android channel before it requests notifications", async () => {
    await permissions.requestPermission("notifications");

    expect(mockNotificationCalls).toEqual(["channel", "request"]);
  });

  it("opens the app's notification settings on Android", async () => {
    await permissions.openSettings("notifications");

    expect(startActivityAsync).toHaveBeenCalledWith("android.settings.APP_NOTIFICATION_SETTINGS", {
      extra: { "android.provider.extra.APP_PACKAGE": "app.pochade" },
    });
  });

  it("opens the app's settings page for location", async () => {
    await permissions.openSettings("location");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

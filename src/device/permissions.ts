import type { PermissionResponse } from "expo";
import Constants from "expo-constants";
import * as ImagePicker from "expo-image-picker";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Linking from "expo-linking";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from "@/lib/services/permission.types";
import { createReminderChannel } from "./notifications";

type PermissionApi = Record<"get" | "request", () => Promise<PermissionResponse>>;

const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  camera: {
    get: ImagePicker.getCameraPermissionsAsync,
    request: ImagePicker.requestCameraPermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    request: async () => {
      // Android 13 shows no prompt until the app has a notification channel.
      await createReminderChannel();
      return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
  },
};

const toPermissionStatus = ({ status, canAskAgain }: PermissionResponse): PermissionStatus =>
  status === "denied" && !canAskAgain ? "blocked" : status;

export const permissions: PermissionService = {
  getStatus: async (name) => toPermissionStatus(await PERMISSION_APIS[name].get()),

  requestPermission: async (name) => toPermissionStatus(await PERMISSION_APIS[name].request()),

  openSettings: async (name) => {
    if (name === "notifications" && Platform.OS === "android") {
      await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
        extra: { "android.provider.extra.APP_PACKAGE": Constants.expoConfig?.android?.package },
      });
    } else {
      await Linking.openSettings();
    }
  },
};

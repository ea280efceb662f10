import "tsx/cjs";
import { existsSync } from "node:fs";
import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";
import { version } from "./package.json";
import { COLORS } from "./src/theme/colors.constant";

const APPLICATION_ID = "app.pochade";

// Gradle merges these in from the manifests of libraries and of their own dependencies.
// WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it before Android 10.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // expo-secure-store: biometric unlock.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-application: the install referrer.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications: push messages.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  // expo-notifications: a count on the launcher icon.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

export const appConfig: ExpoConfig = {
  name: "Pochade",
  slug: "pochade",
  scheme: "pochade",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: COLORS.light.accent,
  icon: "./assets/icons/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // react-native-image-viewing reads the screen size once, so the window must not resize.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" action requires it.
      NSPhotoLibraryAddUsageDescription:
        "Pochade saves a picture to your photos when you ask it to.",
    },
  },
  android: {
    package: APPLICATION_ID,
    // The server holds the backup. Auto Backup would copy the locations in each database to Google.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      monochromeImage: "./assets/icons/adaptive-monochrome.png",
      backgroundColor: COLORS.light.accent,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    "expo-router",
    "expo-localization",
    "@maplibre/maplibre-react-native",
    // react-native-nitro-image calls Bitmap and Color APIs that Android 8 added.
    ["expo-build-properties", { android: { minSdkVersion: 26 } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash.png",
        imageWidth: 120,
        backgroundColor: COLORS.light.background,
        dark: { image: "./assets/icons/splash.png", backgroundColor: COLORS.dark.background },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Pochade uses the camera so you can photograph your scene and your work.",
        photosPermission: "Pochade adds the photos you choose to your sessions and portfolio.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Pochade uses your location to recognise the spot where you are painting and to find places to paint nearby.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/icons/notification.png", color: COLORS.light.accent }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

// expo-notifications always adds the push entitlement, and every reminder is local.
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });

const assertProductionApiUrl = (apiUrl = ""): void => {
  // Xcode and Gradle embed this config without NODE_ENV, so the app would lack that file's URL.
  if (existsSync(".env.production")) {
    throw new Error("Native builds do not read .env.production; move its variables to .env");
  }
  if (!apiUrl.startsWith("https://") || !URL.canParse(apiUrl)) {
    throw new Error(
      `A production build needs EXPO_PUBLIC_API_URL set to the server's https:// URL; received "${apiUrl}"`,
    );
  }
};

export default (): ExpoConfig => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "");
  if (process.env.NODE_ENV === "production") {
    assertProductionApiUrl(apiUrl);
  }
  // Metro caches an inlined variable, so index.tsx would keep the URL of an earlier build.
  return withoutPushEntitlement({ ...appConfig, extra: { apiUrl } });
};

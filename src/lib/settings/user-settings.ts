import { createContext } from "react";
import type { Profile } from "@/domain/records/profile";
import type { Timestamp } from "@/domain/records/synced-record";
import { PREMIUM_UNTIL } from "@/lib/billing/entitlement";
import {
  type DeviceValue,
  readDeviceValue,
} from "@/lib/database/repositories/device-value-repository";
import { findProfile } from "@/lib/database/repositories/profile-repository";
import { deviceValues } from "@/lib/database/schema/device-values";
import { profiles } from "@/lib/database/schema/profiles";
import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";
import { useRequiredContext } from "@/lib/react/useRequiredContext";
import type { ColorScheme } from "@/theme/colors.constant";

/** Null follows the system. */
export const PREFERRED_COLOR_SCHEME: DeviceValue<ColorScheme | null> = {
  key: "preferredColorScheme",
  defaultValue: null,
};

/** Loaded before any screen renders, so screens read it synchronously. */
export type UserSettings = {
  profile: Profile;
  premiumUntil: Timestamp | null;
  preferredColorScheme: ColorScheme | null;
};

/** The result is null until onboarding has created the profile. */
export const useUserSettingsQuery = (): LocalQuery<UserSettings | null> =>
  useLocalQuery({
    queryKey: ["userSettings"],
    tables: [profiles, deviceValues],
    read: async (db) => {
      const profile = await findProfile(db);
      const premiumUntil = await readDeviceValue(db, PREMIUM_UNTIL);
      const preferredColorScheme = await readDeviceValue(db, PREFERRED_COLOR_SCHEME);
      return profile && { profile, premiumUntil, preferredColorScheme };
    },
  });

export const UserSettingsContext = createContext<UserSettings | null>(null);

export const useUserSettings = (): UserSettings =>
  useRequiredContext(UserSettingsContext, "UserSettingsContext");

export const useProfile = (): Profile => useUserSettings().profile;

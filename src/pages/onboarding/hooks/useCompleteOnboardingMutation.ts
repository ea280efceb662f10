import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { useAccount } from "@/lib/account/AccountContext";
import { insertGoal } from "@/lib/database/repositories/goal-repository";
import { insertProfile } from "@/lib/database/repositories/profile-repository";
import { getDeviceTimeZone } from "@/lib/i18n/device-locale";
import { type LocalMutation, useLocalMutation } from "@/lib/queries/local-mutation";
import type { OnboardingValues } from "../form/onboarding-schema";

const FIRST_GOALS = {
  sessions: { type: "sessionsPerWeek", target: 3, targetUnit: "count" },
  hours: { type: "minutesPerWeek", target: 2, targetUnit: "hours" },
  spots: { type: "newSpotsPerMonth", target: 2, targetUnit: "count" },
  challenges: { type: "challengesPerMonth", target: 4, targetUnit: "count" },
} as const;

export const useCompleteOnboardingMutation = (): LocalMutation<OnboardingValues> => {
  const { user } = useAccount();

  return useLocalMutation(async (db, { displayName, media, firstGoal }: OnboardingValues) => {
    const now = new Date().toISOString();
    await insertProfile(db, {
      id: user.id,
      displayName,
      media,
      reminderTime: null,
      timezone: getDeviceTimeZone(),
      unitSystem: getLocales()[0].measurementSystem === "us" ? "imperial" : "metric",
      artistStatement: "",
      onboardedAt: now,
    });
    if (firstGoal !== "none") {
      await insertGoal(db, {
        id: randomUUID(),
        ...FIRST_GOALS[firstGoal],
        endsOn: null,
        archivedAt: null,
        createdAt: now,
      });
    }
  });
};

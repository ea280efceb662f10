import { z } from "zod";
import { MEDIA } from "@/domain/records/medium";
import { displayNameSchema } from "@/lib/forms/field-schemas";

export const FIRST_GOAL_OPTIONS = ["sessions", "hours", "spots", "challenges", "none"] as const;

export type FirstGoalOption = (typeof FIRST_GOAL_OPTIONS)[number];

export const onboardingSchema = z.object({
  displayName: displayNameSchema,
  media: z.array(z.enum(MEDIA)),
  firstGoal: z.enum(FIRST_GOAL_OPTIONS),
});

export type OnboardingValues = z.infer<typeof onboardingSchema>;

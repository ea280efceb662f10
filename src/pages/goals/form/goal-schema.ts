import type { Control } from "react-hook-form";
import { z } from "zod";
import { GOAL_TYPES, type Goal, MAX_GOAL_TARGET, MIN_GOAL_TARGET } from "@/domain/records/goal";
import type { LocalDate } from "@/domain/records/synced-record";
import { i18n } from "@/lib/i18n/i18n";

export const TIME_UNITS = ["hours", "minutes"] as const;

const DEFAULT_TARGET = 3;

export type GoalFields = Pick<Goal, "type" | "target" | "targetUnit" | "endsOn">;

export type GoalFormValues = Pick<Goal, "type" | "endsOn"> & {
  target: string;
  /** Applies only while `type` is "minutesPerWeek". */
  timeUnit: (typeof TIME_UNITS)[number];
};

export type GoalFormControl = Control<GoalFormValues, unknown, GoalFields>;

const invalidTargetMessage = i18n.t("goals.editor.invalidTarget", {
  min: MIN_GOAL_TARGET,
  max: MAX_GOAL_TARGET,
});

const targetSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, invalidTargetMessage)
  .transform(Number)
  .refine((target) => target >= MIN_GOAL_TARGET && target <= MAX_GOAL_TARGET, invalidTargetMessage);

/** `savedEndsOn` stays valid once it has passed, so that an ended goal can be edited. */
export const buildGoalSchema = (
  today: LocalDate,
  savedEndsOn: LocalDate | null,
): z.ZodType<GoalFields, GoalFormValues> =>
  z
    .object({
      type: z.enum(GOAL_TYPES),
      target: targetSchema,
      timeUnit: z.enum(TIME_UNITS),
      endsOn: z
        .string()
        .refine(
          (endsOn) => endsOn >= today || endsOn === savedEndsOn,
          i18n.t("goals.editor.pastEndDate"),
        )
        .nullable(),
    })
    .transform(
      ({ timeUnit, ...fields }): GoalFields => ({
        ...fields,
        targetUnit: fields.type === "minutesPerWeek" ? timeUnit : "count",
      }),
    );

export const getGoalFormValues = (goal: Goal | undefined): GoalFormValues => ({
  type: goal?.type ?? "sessionsPerWeek",
  target: String(goal?.target ?? DEFAULT_TARGET),
  timeUnit: goal?.targetUnit === "minutes" ? "minutes" : "hours",
  endsOn: goal?.endsOn ?? null,
});

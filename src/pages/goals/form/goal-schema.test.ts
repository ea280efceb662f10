import { buildGoalSchema, type GoalFormValues, getGoalFormValues } from "./goal-schema";

const TODAY = "2027-06-12";

const parseForm = (overrides: Partial<GoalFormValues>, savedEndsOn: string | null = null) =>
  buildGoalSchema(TODAY, savedEndsOn).safeParse({ ...getGoalFormValues(undefined), ...overrides });

it.each([
  ["1", 1],
  [" 12 ", 12],
  ["007", 7],
  ["100", 100],
])("reads the target %j as %i", (target, expectedTarget) => {
  expect(parseForm({ target }).data?.target).toBe(expectedTarget);
});

it.each(["", "0", "101", "-3", "2.5", "2,5", "1e1", "three"])("rejects the target %j", (target) => {
  expect(parseForm({ target }).error?.issues).toMatchObject([
    { message: "Enter a whole number from 1 to 100" },
  ]);
});

it.each([
  ["minutesPerWeek", "minutes"],
  ["sessionsPerWeek", "count"],
] as const)("gives a %s goal the unit %s", (type, expectedUnit) => {
  expect(parseForm({ type, timeUnit: "minutes" }).data?.targetUnit).toBe(expectedUnit);
});

it("accepts today as the end date", () => {
  expect(parseForm({ endsOn: TODAY }).success).toBe(true);
});

it("rejects a new end date in the past", () => {
  expect(parseForm({ endsOn: "2027-06-11" }).error?.issues).toMatchObject([
    { message: "Choose today or a later date" },
  ]);
});

it("accepts the unchanged end date of an ended goal", () => {
  expect(parseForm({ endsOn: "2027-06-11" }, "2027-06-11").success).toBe(true);
});

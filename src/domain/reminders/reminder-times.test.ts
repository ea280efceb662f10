import { buildDraft } from "@test/builders/records";
import { findLongSessionTime, listDailyReminderTimes } from "./reminder-times";

const NOW = new Date("2027-06-12T09:00:00.000Z");

it.each([
  { rule: "today", time: "19:00", dates: [], expectedTime: "2027-06-12T18:00:00.000Z" },
  {
    rule: "tomorrow when today has a session",
    time: "19:00",
    dates: ["2027-06-12"],
    expectedTime: "2027-06-13T18:00:00.000Z",
  },
  {
    rule: "tomorrow when today's time has passed",
    time: "08:00",
    dates: [],
    expectedTime: "2027-06-13T07:00:00.000Z",
  },
])("starts the daily reminders $rule", ({ time, dates, expectedTime }) => {
  expect(listDailyReminderTimes(time, dates, NOW)[0]).toEqual(new Date(expectedTime));
});

it("keeps the local time across the end of daylight saving time", () => {
  const times = listDailyReminderTimes("19:00", [], new Date("2027-10-30T09:00:00.000Z"));

  expect(times.slice(0, 2)).toEqual([
    new Date("2027-10-30T18:00:00.000Z"),
    new Date("2027-10-31T19:00:00.000Z"),
  ]);
});

it("excludes paused time from the three hours of a long session", () => {
  const draft = buildDraft({ startedAt: "2027-06-12T08:00:00.000Z", pausedSeconds: 600 });

  expect(findLongSessionTime(draft, NOW)).toEqual(new Date("2027-06-12T11:10:00.000Z"));
});

it.each([
  { state: "is paused", fields: { pausedAt: "2027-06-12T08:45:00.000Z" } },
  { state: "has ended", fields: { endedAt: "2027-06-12T08:45:00.000Z" } },
  { state: "is past three hours", fields: { startedAt: "2027-06-12T05:00:00.000Z" } },
])("has no long-session time for a timer that $state", ({ fields }) => {
  expect(findLongSessionTime(buildDraft(fields), NOW)).toBeNull();
});

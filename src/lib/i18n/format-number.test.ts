import { formatDuration } from "./format-number";

it.each([
  [45, "45 min"],
  [120, "2 h"],
  [580, "9 h 40 min"],
  [60_001, "1,000 h 1 min"],
])("formats a total of %i minutes as %s", (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount)).toBe(expectedText);
});

import { formatElapsedTime } from "./format-elapsed-time";

it.each([
  [0, "00:00"],
  [2832, "47:12"],
  [3600, "1:00:00"],
  [90_061, "25:01:01"],
])("formats %i seconds as %s", (elapsedSeconds, expectedText) => {
  expect(formatElapsedTime(elapsedSeconds)).toBe(expectedText);
});

import { formatDistance } from "./format-distance";

it.each([
  [0, "0 m"],
  [456, "460 m"],
  [996, "1 km"],
  [1240, "1.2 km"],
  [26_600, "27 km"],
  [11_140_000, "11,140 km"],
])("formats %d m in metric units as %s", (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters, "metric")).toBe(expectedText);
});

it.each([
  [40, "130 ft"],
  [305, "0.2 mi"],
  [3000, "1.9 mi"],
  [26_600, "17 mi"],
])("formats %d m in imperial units as %s", (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters, "imperial")).toBe(expectedText);
});

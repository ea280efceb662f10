import { formatDate, formatRecentDate, formatTime } from "./format-date";

it("formats a date in the device locale", () => {
  expect(formatDate("2027-06-11", "dayMonthYear")).toBe("11 Jun 2027");
});

it("formats a time at the device's offset by default", () => {
  expect(formatTime("2027-06-11T07:54:00.000Z")).toBe("08:54");
});

it("formats a time at a session's stored offset", () => {
  expect(formatTime("2027-06-11T15:05:00.000Z", 540)).toBe("00:05");
});

it.each([
  ["2027-06-06", "Sun"],
  ["2027-06-05", "5 Jun"],
  ["2026-06-11", "11 Jun 2026"],
])("formats %s as %s on Saturday 12 June 2027", (date, expectedText) => {
  expect(formatRecentDate(date, "2027-06-12")).toBe(expectedText);
});

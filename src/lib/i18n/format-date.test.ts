import { formatDate, formatTime } from "./format-date";

it("formats a date in the device locale", () => {
  expect(formatDate("2027-06-11", "dayMonthYear")).toBe("11 Jun 2027");
});

it("formats a time at the device's offset by default", () => {
  expect(formatTime("2027-06-11T07:54:00.000Z")).toBe("08:54");
});

it("formats a time at a session's stored offset", () => {
  expect(formatTime("2027-06-11T15:05:00.000Z", 540)).toBe("00:05");
});

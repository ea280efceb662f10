import { parseCaptureTime } from "./capture-time";

describe("parseCaptureTime", () => {
  it("applies the recorded UTC offset", () => {
    const exif = { DateTimeOriginal: "2027:07:01 09:30:00", OffsetTimeOriginal: "+09:00" };

    expect(parseCaptureTime(exif)).toBe("2027-07-01T00:30:00.000Z");
  });

  it.each([undefined, "   :  "])("uses the device's zone when the offset is %p", (offset) => {
    const exif = { DateTimeOriginal: "2027:07:01 09:30:00", OffsetTimeOriginal: offset };

    expect(parseCaptureTime(exif)).toBe("2027-07-01T08:30:00.000Z");
  });

  it.each([
    undefined,
    "",
    "0000:00:00 00:00:00",
    "    :  :     :  :  ",
    "2027:02:30 10:00:00",
    2027,
  ])("returns null when DateTimeOriginal is %p", (dateTime) => {
    expect(parseCaptureTime({ DateTimeOriginal: dateTime })).toBeNull();
  });
});

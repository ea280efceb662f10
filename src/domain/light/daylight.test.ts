import { calculateDaylight, findNextLightEvent, findSunPosition } from "./daylight";

const LONDON = { lat: 51.5074, lng: -0.1278 };
const TOKYO = { lat: 35.6812, lng: 139.7671 };
const TROMSO = { lat: 69.6492, lng: 18.9553 };
const REYKJAVIK = { lat: 64.1466, lng: -21.9426 };
const SYDNEY = { lat: -33.8688, lng: 151.2093 };
const MIDSUMMER = new Date("2027-06-21T12:00:00Z");
const MIDWINTER = new Date("2027-12-21T12:00:00Z");

const formatMinute = (time: Date | null | undefined) => time?.toISOString().slice(0, 16);

describe("calculateDaylight", () => {
  it("gives London's midsummer sunrise and sunset", () => {
    const { sunrise, sunset } = calculateDaylight(LONDON, MIDSUMMER);

    expect([sunrise, sunset].map(formatMinute)).toEqual(["2027-06-21T03:43", "2027-06-21T20:21"]);
  });

  it("uses the place's own day when it is already tomorrow there", () => {
    const { sunset } = calculateDaylight(TOKYO, new Date("2027-06-21T20:00:00Z"));

    expect(formatMinute(sunset)).toBe("2027-06-22T10:00");
  });

  it("keeps a sunset after midnight with the day that it ends", () => {
    expect(formatMinute(calculateDaylight(REYKJAVIK, MIDSUMMER).sunset)).toBe("2027-06-22T00:04");
  });

  it.each([
    ["regular", LONDON, MIDWINTER],
    ["polarDay", TROMSO, MIDSUMMER],
    ["polarNight", TROMSO, MIDWINTER],
    ["lowSun", REYKJAVIK, MIDWINTER],
    ["polarDay", { lat: -90, lng: 0 }, MIDWINTER],
  ])("reports %s at %j", (expectedType, coordinates, instant) => {
    expect(calculateDaylight(coordinates, instant).dayType).toBe(expectedType);
  });
});

describe("findSunPosition", () => {
  it("puts the noon sun in the south in London", () => {
    expect(findSunPosition(LONDON, MIDSUMMER)?.azimuth).toBeCloseTo(179, 0);
  });

  it("puts the late morning sun in the north in Sydney", () => {
    expect(findSunPosition(SYDNEY, new Date("2027-06-21T01:30:00Z"))?.azimuth).toBeCloseTo(7, 0);
  });

  it("finds no sun at night", () => {
    expect(findSunPosition(LONDON, new Date("2027-06-21T23:00:00Z"))).toBeNull();
  });
});

describe("findNextLightEvent", () => {
  it.each([
    ["02:00", "sunrise"],
    ["04:00", "goldenHourEnd"],
    ["12:00", "goldenHourStart"],
    ["20:00", "sunset"],
    ["21:00", "sunrise"],
  ])("at %s UTC in London finds %s", (time, expectedName) => {
    expect(findNextLightEvent(LONDON, new Date(`2027-06-21T${time}:00Z`))?.name).toBe(expectedName);
  });

  it("finds no event in polar night", () => {
    expect(findNextLightEvent(TROMSO, MIDWINTER)).toBeNull();
  });
});

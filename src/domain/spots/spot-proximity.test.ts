import { offsetCoordinates } from "@test/builders/coordinates";
import { buildSpot } from "@test/builders/records";
import { excludeSavedPlaces, findAutoSpot, findMergeCandidate } from "./spot-proximity";

const ORIGIN = { lat: 38.71, lng: -9.14 };

const buildSpotAt = (distanceMeters: number, name = "Harbour wall") =>
  buildSpot({ name, ...offsetCoordinates(ORIGIN, distanceMeters) });

describe("findAutoSpot", () => {
  it.each([
    [150, "Harbour wall"],
    [151, undefined],
  ])("at %d m proposes %p", (distanceMeters, expectedName) => {
    expect(findAutoSpot([buildSpotAt(distanceMeters)], ORIGIN)?.name).toBe(expectedName);
  });

  it("proposes the nearest of several spots in range", () => {
    const spots = [buildSpotAt(120, "Far"), buildSpotAt(40, "Near"), buildSpotAt(90, "Middle")];

    expect(findAutoSpot(spots, ORIGIN)?.name).toBe("Near");
  });
});

describe("findMergeCandidate", () => {
  it.each([
    [30, "Harbour wall"],
    [31, undefined],
  ])("at %d m finds %p", (distanceMeters, expectedName) => {
    expect(findMergeCandidate([buildSpotAt(distanceMeters)], ORIGIN)?.name).toBe(expectedName);
  });
});

describe("excludeSavedPlaces", () => {
  const places = [{ id: "p_81", ...ORIGIN }];

  it.each([
    [50, 0],
    [51, 1],
  ])("with a spot %d m away keeps %d places", (distanceMeters, expectedCount) => {
    expect(excludeSavedPlaces(places, [buildSpotAt(distanceMeters)])).toHaveLength(expectedCount);
  });

  it("hides a saved place after its spot's pin was moved away", () => {
    const spot = { ...buildSpotAt(400), externalPlaceId: "p_81" };

    expect(excludeSavedPlaces(places, [spot])).toEqual([]);
  });
});

import {
  calculateDistanceMeters,
  estimateWalkingMinutes,
  getCompassPoint,
  wrapLongitude,
} from "./geodesy";

it("measures across the antimeridian by the short way", () => {
  expect(calculateDistanceMeters({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBe(111);
});

it.each([
  [0, "north"],
  [22, "north"],
  [23, "northEast"],
  [180, "south"],
  [315, "northWest"],
  [359, "north"],
])("names the bearing %d as %s", (bearing, expectedPoint) => {
  expect(getCompassPoint(bearing)).toBe(expectedPoint);
});

it.each([
  [10, 1],
  [720, 9],
  [7200, 90],
  [7300, null],
])("estimates a walk of %d m as %p minutes", (distanceMeters, expectedMinutes) => {
  expect(estimateWalkingMinutes(distanceMeters)).toBe(expectedMinutes);
});

it.each([
  [-9.14, -9.14],
  [190, -170],
  [-550, 170],
])("wraps the longitude %d to %d", (lng, expectedLng) => {
  expect(wrapLongitude(lng)).toBe(expectedLng);
});

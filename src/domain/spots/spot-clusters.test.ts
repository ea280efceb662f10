import { offsetCoordinates } from "@test/builders/coordinates";
import { buildPhoto } from "@test/builders/records";
import { buildSpotSummary } from "@test/builders/spot-summary";
import { createSpotIndex } from "./spot-clusters";

const ORIGIN = { lat: 38.71, lng: -9.14 };
const CITY_BOUNDS = { north: 38.73, south: 38.69, east: -9.12, west: -9.16 };

const buildNeighbors = () => [
  buildSpotSummary({ name: "Quay", ...ORIGIN }),
  buildSpotSummary({ name: "Steps", ...offsetCoordinates(ORIGIN, 100) }),
];

it.each([
  [15, [2]],
  [16, [1, 1]],
])("at zoom %d groups two spots 100 m apart as %j", (zoom, expectedCounts) => {
  const clusters = createSpotIndex(buildNeighbors()).listClusters(CITY_BOUNDS, zoom);

  expect(clusters.map(({ spotCount }) => spotCount)).toEqual(expectedCounts);
});

it("leads a cluster with its most recently visited spot that has a photo", () => {
  const index = createSpotIndex([
    buildSpotSummary({
      name: "March",
      lastVisitAt: "2027-03-01T09:00:00.000Z",
      coverPhoto: buildPhoto(),
    }),
    buildSpotSummary({ name: "May", lastVisitAt: "2027-05-01T09:00:00.000Z" }),
    buildSpotSummary({
      name: "April",
      lastVisitAt: "2027-04-01T09:00:00.000Z",
      coverPhoto: buildPhoto(),
    }),
  ]);

  const [cluster] = index.listClusters(CITY_BOUNDS, 13);

  expect(cluster?.leadSpot.name).toBe("April");
});

it("leaves out spots far outside the viewport", () => {
  const index = createSpotIndex([buildSpotSummary(offsetCoordinates(ORIGIN, 20_000))]);

  expect(index.listClusters(CITY_BOUNDS, 13)).toEqual([]);
});

it("finds spots on both sides of the antimeridian", () => {
  const index = createSpotIndex([
    buildSpotSummary({ lat: -16.8, lng: 179.9 }),
    buildSpotSummary({ lat: -16.8, lng: -179.9 }),
  ]);

  const clusters = index.listClusters({ north: -16.6, south: -17, west: 179.8, east: 180.2 }, 10);

  expect(clusters).toHaveLength(2);
});

import fc from "fast-check";
import type { Coordinates } from "@/domain/records/spot";
import { calculateDaylight } from "./daylight";
import { buildSunChart } from "./sun-chart";

const buildChart = (coordinates: Coordinates, now: Date) =>
  buildSunChart(coordinates, calculateDaylight(coordinates, now), now);

it("puts the sun at the top center at solar noon", () => {
  const chart = buildChart({ lat: 51.5, lng: 0 }, new Date("2027-06-21T12:02:00Z"));

  expect(chart?.sun).toEqual({ x: expect.closeTo(0.5), y: expect.closeTo(1) });
});

it("draws no night in polar day", () => {
  const chart = buildChart({ lat: 78, lng: 15 }, new Date("2027-06-21T12:00:00Z"));

  expect(chart?.daySpan).toEqual({ start: 0, end: 1 });
});

it("draws no chart in polar night", () => {
  const chart = buildChart({ lat: 78, lng: 15 }, new Date("2027-12-21T12:00:00Z"));

  expect(chart).toBeNull();
});

it("draws the whole day as golden when the sun stays low", () => {
  const chart = buildChart({ lat: 64, lng: -22 }, new Date("2027-12-21T13:00:00Z"));

  expect(chart?.highSunSpan).toBeNull();
});

it("stays inside the chart at any place and time", () => {
  const coordinatesArbitrary = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const instantArbitrary = fc.date({
    min: new Date("2027-01-01"),
    max: new Date("2028-01-01"),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(coordinatesArbitrary, instantArbitrary, (coordinates, now) => {
      const chart = buildChart(coordinates, now);
      const points = chart ? [...chart.path, chart.sun] : [];
      const values = points.flatMap((point) => (point ? [point.x, point.y] : []));

      expect(values.filter((value) => !(value > -0.01 && value < 1.01))).toEqual([]);
    }),
    { seed: 5, numRuns: 300 },
  );
});

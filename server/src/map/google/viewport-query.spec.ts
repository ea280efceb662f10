import type { Viewport } from '../map.schemas.js';
import { buildViewportQuery } from './viewport-query.js';

const VIEWPORT: Viewport = { colorScheme: 'light', zoom: 3, north: 10, south: -10, east: 20, west: -20 };

describe('buildViewportQuery', () => {
  it.each([
    { input: { west: 170, east: 190 }, expected: { west: 170, east: -170 } },
    { input: { west: -550, east: -530 }, expected: { west: 170, east: -170 } },
    { input: { west: -200, east: 200 }, expected: { west: -179.999999, east: 179.999999 } },
    { input: { west: 170, east: 180 }, expected: { west: 170, east: 179.999999 } },
    { input: { south: -90, north: 90 }, expected: { south: -89.999999, north: 89.999999 } },
  ])("brings $input into Google's range", ({ input, expected }) => {
    expect(buildViewportQuery({ ...VIEWPORT, ...input })).toMatchObject(expected);
  });
});

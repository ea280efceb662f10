// The demo accounts paint in Lisbon, where Natural Earth's coastline is about a kilometre off.
// These approximate banks of the Tagus replace it. Both run upstream.

type Position = [lng: number, lat: number];

const NORTH_BANK: Position[] = [
  [-9.33, 38.672],
  [-9.3, 38.692],
  [-9.27, 38.699],
  [-9.235, 38.693],
  [-9.215, 38.69],
  [-9.19, 38.695],
  [-9.168, 38.699],
  [-9.154, 38.7045],
  [-9.143, 38.7042],
  [-9.135, 38.7058],
  [-9.126, 38.7095],
  [-9.117, 38.717],
  [-9.104, 38.732],
  [-9.093, 38.755],
  [-9.09, 38.79],
  [-9.07, 38.83],
];

const SOUTH_BANK: Position[] = [
  [-9.28, 38.64],
  [-9.255, 38.668],
  [-9.22, 38.677],
  [-9.18, 38.6815],
  [-9.165, 38.686],
  [-9.146, 38.691],
  [-9.14, 38.668],
  [-9.11, 38.648],
  [-9.07, 38.672],
  [-9.03, 38.69],
  [-9.03, 38.725],
  [-8.98, 38.755],
  [-8.99, 38.82],
];

const INLAND_CORNERS: Position[] = [
  [-9.12, 38.86],
  [-9.35, 38.72],
];

const SMOOTHING_PASS_COUNT = 4;

/** One pass of Chaikin's corner cutting, which keeps both end points. */
const cutCorners = (line: Position[]): Position[] =>
  line.flatMap(([lng, lat], index) =>
    [line[index - 1], line[index + 1]].map(([neighborLng, neighborLat] = [lng, lat]): Position => [
      (3 * lng + neighborLng) / 4,
      (3 * lat + neighborLat) / 4,
    ]),
  );

const closeRing = (line: Position[]): Position[] => [...line, ...line.slice(0, 1)];

const smoothLine = (line: Position[], passCount = SMOOTHING_PASS_COUNT): Position[] =>
  passCount === 0 ? line : smoothLine(cutCorners(line), passCount - 1);

export const LISBON_LAND_RING = closeRing([...smoothLine(NORTH_BANK), ...INLAND_CORNERS]);

export const TAGUS_RING = closeRing([...smoothLine(NORTH_BANK), ...smoothLine(SOUTH_BANK).toReversed()]);

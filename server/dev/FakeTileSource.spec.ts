import sharp from 'sharp';
import type { ColorScheme } from '../src/map/map.schemas.js';
import { FakeTileSource } from './FakeTileSource.js';

const tileSource = new FakeTileSource();

const readColor = async (colorScheme: ColorScheme, z: number, lat: number, lng: number) => {
  const x = (0.5 + lng / 360) * 2 ** z;
  const y = (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** z;
  const { bytes } = await tileSource.getTile({ colorScheme, z, x: Math.floor(x), y: Math.floor(y) });
  const region = { left: Math.floor((x % 1) * 512), top: Math.floor((y % 1) * 512), width: 1, height: 1 };
  const pixel = await sharp(bytes).extract(region).raw().toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
};

/** Returns the rows of one pixel column whose colour is nearer to a street's white than to the land's. */
const findStreetRows = async (tileX: number, column: number) => {
  const { bytes } = await tileSource.getTile({ colorScheme: 'light', z: 15, x: tileX, y: 12_555 });
  const region = { left: column, top: 0, width: 1, height: 512 };
  const blueValues = await sharp(bytes).extract(region).extractChannel('blue').raw().toBuffer();
  return [...blueValues].flatMap((blue, row) => (blue > 0xee ? [row] : []));
};

describe('FakeTileSource', () => {
  it.each([
    ['central Lisbon as land', 'light', 15, 38.71, -9.14, '#EDE8DC'],
    ['the Tagus as water', 'light', 15, 38.702, -9.13, '#BFD6E2'],
    ['the Tagus as dark water', 'dark', 15, 38.702, -9.13, '#15242F'],
    ['a seed garden as a park', 'light', 22, 38.7146, -9.1594, '#D2E0C0'],
    ['Siberia as land', 'light', 0, 66, 100, '#EDE8DC'],
    ['Antarctica as land', 'light', 0, -84.8, 0, '#EDE8DC'],
    ['the Norwegian Sea as water', 'light', 0, 67, 0, '#BFD6E2'],
  ] as const)('draws %s', async (_description, colorScheme, zoom, lat, lng, expectedColor) => {
    expect(await readColor(colorScheme, zoom, lat, lng)).toBe(expectedColor);
  });

  it('continues streets across a tile edge', async () => {
    const eastEdgeRows = await findStreetRows(15_551, 511);
    const westEdgeRows = await findStreetRows(15_552, 0);

    const continuedRows = eastEdgeRows.filter((row) => westEdgeRows.includes(row));

    expect(continuedRows.length / eastEdgeRows.length).toBeGreaterThan(0.8);
  });

  it('labels itself as schematic', async () => {
    expect(await tileSource.getAttribution()).toEqual({
      provider: 'schematic',
      copyright: 'Schematic map, not real streets',
    });
  });
});

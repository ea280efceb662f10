import { MAP_PALETTES } from '../../src/map/map-palettes.js';
import type { TileAddress } from '../../src/map/map.schemas.js';
import type { GeographyPaths } from './geography.js';
import { buildStreetLayout, type Landmark, type StreetGrid } from './street-layout.js';
import {
  calculateTileFrame,
  getLongerSide,
  type Rectangle,
  STREET_ANGLE_DEGREES,
  TILE_SIZE_PX,
  type TileFrame,
} from './street-plane.js';

const REFERENCE_ZOOM = 15;
const AVENUE_WIDTH_AT_REFERENCE_ZOOM_PX = 11;
const WIDTH_GROWTH_PER_ZOOM = 1.35;
// A street is drawn at an avenue's width when the cell that it divides reaches both sizes.
const AVENUE_CELL_SIZE = 2000;
const AVENUE_CELL_PX = 800;

const formatPoint = ({ origin, pixelsPerUnit }: TileFrame, x: number, y: number): string =>
  `${((x - origin.x) * pixelsPerUnit).toFixed(1)} ${((y - origin.y) * pixelsPerUnit).toFixed(1)}`;

const traceRectangles = (frame: TileFrame, rectangles: Rectangle[]): string =>
  rectangles
    .map(({ left, top, right, bottom }) => {
      const corners = [
        formatPoint(frame, left, top),
        formatPoint(frame, right, top),
        formatPoint(frame, right, bottom),
        formatPoint(frame, left, bottom),
      ];
      return `M${corners.join(' ')}Z`;
    })
    .join('');

const calculateStreetWidthPx = (frame: TileFrame, cell: Rectangle): number => {
  const avenueWidthPx = AVENUE_WIDTH_AT_REFERENCE_ZOOM_PX * WIDTH_GROWTH_PER_ZOOM ** (frame.zoom - REFERENCE_ZOOM);
  const avenueCellSize = Math.max(AVENUE_CELL_SIZE, AVENUE_CELL_PX / frame.pixelsPerUnit);
  return avenueWidthPx * Math.min(1, getLongerSide(cell) / avenueCellSize);
};

const drawStreetGrid = (frame: TileFrame, { cell, streetXs, streetYs }: StreetGrid): string => {
  const streets = [
    ...streetXs.map((x) => `M${formatPoint(frame, x, cell.top)} ${formatPoint(frame, x, cell.bottom)}`),
    ...streetYs.map((y) => `M${formatPoint(frame, cell.left, y)} ${formatPoint(frame, cell.right, y)}`),
  ];
  return `<path d="${streets.join('')}" stroke-width="${calculateStreetWidthPx(frame, cell).toFixed(2)}"/>`;
};

/** Returns the tile as an SVG document. */
export const drawTile = (address: TileAddress, geography: GeographyPaths, landmarks: Landmark[]): string => {
  const palette = MAP_PALETTES[address.colorScheme];
  const frame = calculateTileFrame(address);
  const { grids, parks, landmarkDistricts } = buildStreetLayout(frame, landmarks);
  const rotation = `rotate(${-STREET_ANGLE_DEGREES})`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}">
    <clipPath id="land">
      <path d="${geography.land}"/>
      <path d="${traceRectangles(frame, landmarkDistricts)}" transform="${rotation}"/>
    </clipPath>
    <rect width="100%" height="100%" fill="${palette.water}"/>
    <g clip-path="url(#land)">
      <rect width="100%" height="100%" fill="${palette.land}"/>
      <g transform="${rotation}">
        <path d="${traceRectangles(frame, parks)}" fill="${palette.park}"/>
        <g stroke="${palette.street}">${grids.map((grid) => drawStreetGrid(frame, grid)).join('')}</g>
      </g>
      <path d="${geography.border}" fill="none" stroke="${palette.border}" stroke-width="1.5"/>
    </g>
    <path d="${geography.river}" fill="${palette.water}"/>
  </svg>`;
};

import type { TileAddress } from '../../src/map/map.schemas.js';
import type { Coordinates } from '../../src/places/places.schemas.js';

// The street plane is the Web Mercator square, in metres at the equator, rotated so that
// every street is parallel to an axis.

export const TILE_SIZE_PX = 512;
export const WORLD_SIZE = 40_075_016;
export const STREET_ANGLE_DEGREES = 14;

const FRAME_HALF_EXTENT_TILES = 0.75;

const convertToRadians = (degrees: number): number => (degrees * Math.PI) / 180;

const ANGLE_COSINE = Math.cos(convertToRadians(STREET_ANGLE_DEGREES));
const ANGLE_SINE = Math.sin(convertToRadians(STREET_ANGLE_DEGREES));

export type Point = { x: number; y: number };
export type Rectangle = { left: number; top: number; right: number; bottom: number };

export type TileFrame = {
  zoom: number;
  /** The tile's north-west corner. */
  origin: Point;
  /** Covers the tile with a margin, so that a street just outside it still draws its edge. */
  bounds: Rectangle;
  pixelsPerUnit: number;
};

const rotateToStreetPlane = (x: number, y: number): Point => ({
  x: x * ANGLE_COSINE - y * ANGLE_SINE,
  y: x * ANGLE_SINE + y * ANGLE_COSINE,
});

export const projectCoordinates = ({ lat, lng }: Coordinates): Point =>
  rotateToStreetPlane(
    WORLD_SIZE * (0.5 + lng / 360),
    WORLD_SIZE * (0.5 - Math.asinh(Math.tan(convertToRadians(lat))) / (2 * Math.PI)),
  );

export const calculateTileFrame = ({ z, x, y }: TileAddress): TileFrame => {
  const tileSize = WORLD_SIZE / 2 ** z;
  const center = rotateToStreetPlane((x + 0.5) * tileSize, (y + 0.5) * tileSize);
  const halfExtent = tileSize * FRAME_HALF_EXTENT_TILES;
  return {
    zoom: z,
    origin: rotateToStreetPlane(x * tileSize, y * tileSize),
    bounds: {
      left: center.x - halfExtent,
      top: center.y - halfExtent,
      right: center.x + halfExtent,
      bottom: center.y + halfExtent,
    },
    pixelsPerUnit: TILE_SIZE_PX / tileSize,
  };
};

export const containsPoint = (rectangle: Rectangle, { x, y }: Point): boolean =>
  x >= rectangle.left && x < rectangle.right && y >= rectangle.top && y < rectangle.bottom;

export const intersectsRectangle = (first: Rectangle, second: Rectangle): boolean =>
  first.left < second.right && first.right > second.left && first.top < second.bottom && first.bottom > second.top;

export const getLongerSide = ({ left, top, right, bottom }: Rectangle): number => Math.max(right - left, bottom - top);

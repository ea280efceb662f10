import { hash } from 'node:crypto';
import {
  containsPoint,
  getLongerSide,
  intersectsRectangle,
  type Point,
  type Rectangle,
  type TileFrame,
  WORLD_SIZE,
} from './street-plane.js';

/** Contains the rotated world. */
const ROOT_CELL: Rectangle = { left: -WORLD_SIZE / 4, top: 0, right: WORLD_SIZE, bottom: WORLD_SIZE * 1.25 };
const MIN_STREET_ZOOM = 9;
const DIVISIONS_PER_CELL = 3;
const DIVISION_JITTER = 0.3;
const MAX_BLOCK_SIZE = 480;
const MAX_DISTRICT_SIZE = 1200;
const MIN_DIVIDED_CELL_PX = 40;
const MIN_STREET_GRID_PX = 90;
const MAX_RANDOM_PARK_SIZE = 2600;
const RANDOM_PARK_PROBABILITY = 0.025;

export type Landmark = Point & { isPark: boolean };

/** A cell and the positions of the streets that divide it. */
export type StreetGrid = { cell: Rectangle; streetXs: number[]; streetYs: number[] };

export type StreetLayout = {
  grids: StreetGrid[];
  parks: Rectangle[];
  /** Cells around landmarks. They are drawn as land, so that no pin stands in the sea of a coarse coastline. */
  landmarkDistricts: Rectangle[];
};

const hashToUnitInterval = (...values: number[]): number =>
  hash('md5', values.join(), 'buffer').readUInt32BE() / 2 ** 32;

const divideRange = (start: number, end: number, targetStep: number): number[] => {
  const stepCount = Math.max(1, Math.round((end - start) / targetStep));
  const step = (end - start) / stepCount;
  return Array.from({ length: stepCount - 1 }, (_, index) => {
    const jitter = (hashToUnitInterval(start, end, index) - 0.5) * DIVISION_JITTER;
    return start + (index + 1 + jitter) * step;
  });
};

const divideCell = (cell: Rectangle): StreetGrid => {
  const targetStep = getLongerSide(cell) / DIVISIONS_PER_CELL;
  return {
    cell,
    streetXs: divideRange(cell.left, cell.right, targetStep),
    streetYs: divideRange(cell.top, cell.bottom, targetStep),
  };
};

const listChildCells = ({ cell, streetXs, streetYs }: StreetGrid): Rectangle[] =>
  [cell.left, ...streetXs].flatMap((left, columnIndex) =>
    [cell.top, ...streetYs].map((top, rowIndex) => ({
      left,
      top,
      right: streetXs[columnIndex] ?? cell.right,
      bottom: streetYs[rowIndex] ?? cell.bottom,
    })),
  );

const isParkCell = (cell: Rectangle, landmarks: Landmark[]): boolean => {
  const size = getLongerSide(cell);
  if (landmarks.length > 0) {
    return size <= MAX_BLOCK_SIZE && landmarks.some((landmark) => landmark.isPark);
  }
  return size <= MAX_RANDOM_PARK_SIZE && hashToUnitInterval(cell.left, cell.top, size) < RANDOM_PARK_PROBABILITY;
};

/**
 * Subdivides the world recursively, visiting only the cells that the tile shows. A cell's streets
 * depend on nothing but the cell, so they line up between tiles and between zoom levels.
 */
export const buildStreetLayout = (frame: TileFrame, allLandmarks: Landmark[]): StreetLayout => {
  const layout: StreetLayout = { grids: [], parks: [], landmarkDistricts: [] };

  const visitCell = (cell: Rectangle, parentLandmarks: Landmark[]): void => {
    const size = getLongerSide(cell);
    const sizePx = size * frame.pixelsPerUnit;
    const landmarks = parentLandmarks.filter((landmark) => containsPoint(cell, landmark));
    if (landmarks.length > 0 && size <= MAX_DISTRICT_SIZE) {
      layout.landmarkDistricts.push(cell);
    }
    if (isParkCell(cell, landmarks)) {
      layout.parks.push(cell);
      return;
    }
    if (size <= MAX_BLOCK_SIZE || sizePx < MIN_DIVIDED_CELL_PX) {
      return;
    }
    const grid = divideCell(cell);
    if (sizePx >= MIN_STREET_GRID_PX) {
      layout.grids.push(grid);
    }
    for (const child of listChildCells(grid)) {
      if (intersectsRectangle(child, frame.bounds)) {
        visitCell(child, landmarks);
      }
    }
  };

  if (frame.zoom >= MIN_STREET_ZOOM) {
    visitCell(ROOT_CELL, allLandmarks);
  }
  return layout;
};

import clamp from "lodash/clamp";

export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

export type Rect = Point & Size;
export type RotationDegrees = 0 | 90 | 180 | 270;

/** Returns the largest size with the proportions of `image` that fits inside `bounds`. */
export const fitInside = (image: Size, bounds: Size): Size => {
  const scale = Math.min(bounds.width / image.width, bounds.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
};

/** Converts a point in a view to fractions of its size; null when the point is outside the view. */
export const normalizePoint = ({ x, y }: Point, { width, height }: Size): Point | null =>
  x >= 0 && x <= width && y >= 0 && y <= height ? { x: x / width, y: y / height } : null;

/** Returns the square of whole pixels around a normalized point, shifted to stay inside `image`. */
export const getSquareAround = (point: Point, edgePx: number, image: Size): Rect => {
  const edge = Math.min(edgePx, image.width, image.height);
  return {
    x: clamp(Math.round(point.x * image.width - edge / 2), 0, image.width - edge),
    y: clamp(Math.round(point.y * image.height - edge / 2), 0, image.height - edge),
    width: edge,
    height: edge,
  };
};

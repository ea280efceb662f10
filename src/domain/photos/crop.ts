import clamp from "lodash/clamp";
import type { Point, Rect, RotationDegrees, Size } from "./image-geometry";

/** Each edge is a fraction, 0 to 1, of the rotated image. */
export type CropBox = { left: number; top: number; right: number; bottom: number };

/** The clockwise rotation is applied first. */
export type PhotoEdit = { rotationDegrees: RotationDegrees; box: CropBox };

export const EMPTY_EDIT: PhotoEdit = {
  rotationDegrees: 0,
  box: { left: 0, top: 0, right: 1, bottom: 1 },
};

export const CROP_CORNERS = [
  { name: "topLeft", xEdge: "left", yEdge: "top" },
  { name: "topRight", xEdge: "right", yEdge: "top" },
  { name: "bottomLeft", xEdge: "left", yEdge: "bottom" },
  { name: "bottomRight", xEdge: "right", yEdge: "bottom" },
] as const;

export type CropCorner = (typeof CROP_CORNERS)[number];

const MIN_CROP_FRACTION = 0.15;

const NEXT_ROTATIONS = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

const moveEdge = (box: CropBox, edge: keyof CropBox, distance: number): number => {
  const { min, max } = {
    left: { min: 0, max: box.right - MIN_CROP_FRACTION },
    top: { min: 0, max: box.bottom - MIN_CROP_FRACTION },
    right: { min: box.left + MIN_CROP_FRACTION, max: 1 },
    bottom: { min: box.top + MIN_CROP_FRACTION, max: 1 },
  }[edge];
  return clamp(box[edge] + distance, min, max);
};

export const moveCorner = (box: CropBox, { xEdge, yEdge }: CropCorner, offset: Point): CropBox => ({
  ...box,
  [xEdge]: moveEdge(box, xEdge, offset.x),
  [yEdge]: moveEdge(box, yEdge, offset.y),
});

export const moveBox = ({ left, top, right, bottom }: CropBox, offset: Point): CropBox => {
  const x = clamp(offset.x, -left, 1 - right);
  const y = clamp(offset.y, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
};

/** The box turns with the image, so it keeps framing the same content. */
export const rotateClockwise = ({ rotationDegrees, box }: PhotoEdit): PhotoEdit => ({
  rotationDegrees: NEXT_ROTATIONS[rotationDegrees],
  box: { left: 1 - box.bottom, top: box.left, right: 1 - box.top, bottom: box.right },
});

export const getRotatedSize = ({ width, height }: Size, rotationDegrees: RotationDegrees): Size =>
  rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };

/** Returns the box in whole pixels of the rotated image. It is never empty or outside the image. */
export const getCropRect = (image: Size, { rotationDegrees, box }: PhotoEdit): Rect => {
  const { width, height } = getRotatedSize(image, rotationDegrees);
  const x = Math.floor(box.left * width);
  const y = Math.floor(box.top * height);
  return {
    x,
    y,
    width: Math.max(1, Math.round(box.right * width) - x),
    height: Math.max(1, Math.round(box.bottom * height) - y),
  };
};

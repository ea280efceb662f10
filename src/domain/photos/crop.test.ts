import fc from "fast-check";
import {
  CROP_CORNERS,
  EMPTY_EDIT,
  getCropRect,
  moveBox,
  moveCorner,
  rotateClockwise,
} from "./crop";

const [TOP_LEFT, , , BOTTOM_RIGHT] = CROP_CORNERS;
const CENTRED_BOX = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

it("moves only the two edges of a dragged corner", () => {
  const box = moveCorner(EMPTY_EDIT.box, TOP_LEFT, { x: 0.25, y: 0.5 });

  expect(box).toEqual({ left: 0.25, top: 0.5, right: 1, bottom: 1 });
});

it("stops a corner at the edge of the image", () => {
  const box = moveCorner(CENTRED_BOX, BOTTOM_RIGHT, { x: 2, y: 2 });

  expect(box).toEqual({ left: 0.25, top: 0.25, right: 1, bottom: 1 });
});

it("stops a corner before it reaches the opposite one", () => {
  const box = moveCorner(EMPTY_EDIT.box, BOTTOM_RIGHT, { x: -2, y: -2 });

  expect(box).toEqual({ left: 0, top: 0, right: 0.15, bottom: 0.15 });
});

it("keeps the size of a box that is pushed against the edges", () => {
  const box = moveBox(CENTRED_BOX, { x: 2, y: -2 });

  expect(box).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});

it("turns the box with the image", () => {
  const box = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

  expect(rotateClockwise({ rotationDegrees: 0, box })).toEqual({
    rotationDegrees: 90,
    box: { left: 0.75, top: 0, right: 1, bottom: 0.5 },
  });
});

it("returns to no edit after four turns", () => {
  const edit = rotateClockwise(rotateClockwise(rotateClockwise(rotateClockwise(EMPTY_EDIT))));

  expect(edit).toEqual(EMPTY_EDIT);
});

it("measures the crop in pixels of the rotated image", () => {
  const rect = getCropRect(
    { width: 2048, height: 1536 },
    { rotationDegrees: 90, box: CENTRED_BOX },
  );

  expect(rect).toEqual({ x: 384, y: 512, width: 768, height: 1024 });
});

it("keeps the crop inside the image after any drags", () => {
  const edge = fc.integer({ min: 1, max: 2048 });
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  const offset = fc.record({ x: distance, y: distance });
  const drags = fc.array(fc.tuple(fc.constantFrom(...CROP_CORNERS), offset, offset));

  fc.assert(
    fc.property(edge, edge, drags, (width, height, steps) => {
      const box = steps.reduce(
        (current, [corner, resize, move]) => moveBox(moveCorner(current, corner, resize), move),
        EMPTY_EDIT.box,
      );

      const rect = getCropRect({ width, height }, { rotationDegrees: 0, box });

      expect(Math.min(rect.x, rect.y, rect.width - 1, rect.height - 1)).toBeGreaterThanOrEqual(0);
      expect(rect.x + rect.width).toBeLessThanOrEqual(width);
      expect(rect.y + rect.height).toBeLessThanOrEqual(height);
    }),
    { seed: 3, numRuns: 300 },
  );
});

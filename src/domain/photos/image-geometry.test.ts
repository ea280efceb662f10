import { fitInside, getSquareAround, normalizePoint } from "./image-geometry";

it.each([
  { image: { width: 2000, height: 1000 }, expectedSize: { width: 400, height: 200 } },
  { image: { width: 1000, height: 2000 }, expectedSize: { width: 150, height: 300 } },
])("fits $image.width x $image.height inside 400 x 300", ({ image, expectedSize }) => {
  expect(fitInside(image, { width: 400, height: 300 })).toEqual(expectedSize);
});

it.each([
  { point: { x: 100, y: 150 }, expectedPoint: { x: 0.25, y: 0.75 } },
  { point: { x: 400, y: 200 }, expectedPoint: { x: 1, y: 1 } },
  { point: { x: -1, y: 100 }, expectedPoint: null },
  { point: { x: 100, y: 201 }, expectedPoint: null },
])("normalizes ($point.x, $point.y) in a 400 x 200 view", ({ point, expectedPoint }) => {
  expect(normalizePoint(point, { width: 400, height: 200 })).toEqual(expectedPoint);
});

it.each([
  { point: { x: 0.5, y: 0.5 }, expectedOrigin: { x: 46, y: 26 } },
  { point: { x: 0, y: 0 }, expectedOrigin: { x: 0, y: 0 } },
  { point: { x: 1, y: 1 }, expectedOrigin: { x: 92, y: 52 } },
])("keeps the square around ($point.x, $point.y) inside the image", ({ point, expectedOrigin }) => {
  const square = getSquareAround(point, 8, { width: 100, height: 60 });

  expect(square).toEqual({ ...expectedOrigin, width: 8, height: 8 });
});

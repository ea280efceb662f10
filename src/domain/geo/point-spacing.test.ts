import { offsetCoordinates } from "@test/builders/coordinates";
import { selectSpacedPoints } from "./point-spacing";

const FIRST_POINT = { lat: 38.71, lng: -9.14 };
const SECOND_POINT = offsetCoordinates(FIRST_POINT, 100);

it("keeps the earlier of two points that would overlap", () => {
  expect(selectSpacedPoints([FIRST_POINT, SECOND_POINT], 14, 34)).toEqual([FIRST_POINT]);
});

it("keeps both points at a zoom that separates them", () => {
  expect(selectSpacedPoints([FIRST_POINT, SECOND_POINT], 15, 34)).toHaveLength(2);
});

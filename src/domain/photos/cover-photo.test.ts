import { buildPhoto } from "@test/builders/records";
import { selectCoverPhoto } from "./cover-photo";

it.each([
  {
    rule: "last finished photo",
    photoTypes: ["finished", "finished", "progress"],
    expectedId: "1",
  },
  { rule: "last photo that is not a scene", photoTypes: ["progress", "scene"], expectedId: "0" },
  { rule: "last photo when all are scenes", photoTypes: ["scene", "scene"], expectedId: "1" },
] as const)("selects the $rule", ({ photoTypes, expectedId }) => {
  const photos = photoTypes.map((photoType, index) => buildPhoto({ id: `${index}`, photoType }));

  expect(selectCoverPhoto(photos)?.id).toBe(expectedId);
});

it("selects no cover for a session without photos", () => {
  expect(selectCoverPhoto([])).toBeUndefined();
});

import { buildFileName } from "./file-name";

it.each([
  ["Low tide", "low-tide.jpg"],
  ['../<b>Café & "sea"</b>', "b-cafe-sea-b.jpg"],
  ["港の朝", "港の朝.jpg"],
  ["???", "pochade.jpg"],
  ["", "pochade.jpg"],
])("names the file of %j %s", (title, expectedFileName) => {
  expect(buildFileName(title, "jpg")).toBe(expectedFileName);
});

it("keeps the name of the longest title within 255 bytes", () => {
  expect(Buffer.byteLength(buildFileName("𠮷".repeat(80), "pdf"))).toBeLessThanOrEqual(255);
});

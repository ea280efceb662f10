import { buildPiece, buildSession } from "@test/builders/records";
import { formatPieceMaterials, formatPieceTitles } from "./format-piece";

it.each([
  ["gouache", "board", "18 × 24 cm", "Gouache on board, 18 × 24 cm"],
  ["oil", null, "A5", "Oil, A5"],
  ["ink", null, null, "Ink"],
  ["other", "silk", null, "On silk"],
  ["other", null, null, ""],
] as const)(
  "formats medium %s, surface %s and dimensions %s",
  (medium, artworkSurface, artworkDimensions, expectedText) => {
    const piece = buildPiece({
      session: buildSession({ medium }),
      artworkSurface,
      artworkDimensions,
    });

    expect(formatPieceMaterials(piece)).toBe(expectedText);
  },
);

it.each([
  [["Tide", "Jug", "Pears"], "Tide, Jug, Pears"],
  [["Tide", "Jug", "Pears", "Masts", "Reeds"], "Tide, Jug, Pears and 2 more"],
])("lists at most three of the titles %j", (titles, expectedText) => {
  const pieces = titles.map((artworkTitle) => buildPiece({ artworkTitle }));

  expect(formatPieceTitles(pieces)).toBe(expectedText);
});

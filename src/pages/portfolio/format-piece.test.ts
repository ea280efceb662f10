import { buildPiece, buildSession } from "@test/builders/records";
import { formatPieceMaterials } from "./format-piece";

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

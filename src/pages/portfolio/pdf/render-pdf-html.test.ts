import { buildPiece } from "@test/builders/records";
import { renderPdfHtml } from "./render-pdf-html";

it("escapes every text that the user typed", () => {
  const text = '<b>Café & "sea"</b>';
  const piece = buildPiece({
    artworkTitle: text,
    artworkSurface: text,
    artworkDimensions: text,
    spotName: text,
  });

  const html = renderPdfHtml(
    {
      title: text,
      artist: { displayName: text, artistStatement: text },
      pieces: [piece],
      paperName: "a4",
      hasDates: true,
      hasSpotNames: true,
    },
    { headingFont: "", bodyFont: "", jpegsByPhotoId: new Map() },
  );

  expect(html).toContain("<h2>&lt;b&gt;Café &amp; &quot;sea&quot;&lt;/b&gt;</h2>");
  expect(html).not.toContain("<b>");
});

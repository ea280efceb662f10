import { buildCollection, buildSpot } from "@test/builders/records";
import { buildPortfolioRecords } from "@test/portfolio-records";
import { fillField, pressButton, pressControl, renderApp } from "@test/render-app";
import type { TestDevice } from "@test/test-device";
import { screen } from "@testing-library/react-native";
import range from "lodash/range";
import { getPhotoPath } from "@/lib/photos/photo-paths";

const renderOffline = (url = "/portfolio/pdf") =>
  renderApp(url, {
    isOnline: false,
    spots: [buildSpot({ id: "wall", name: "Harbour wall" })],
    collections: [buildCollection({ id: "coast", name: "Coast/Sea" })],
    ...buildPortfolioRecords([
      { title: "Low tide", spotId: "wall", photo: { id: "tide", collectionIds: ["coast"] } },
      { title: "Blue jug", photo: { id: "jug" } },
    ]),
  });

const sharePdf = async ({ services }: TestDevice) => {
  await pressButton("Share PDF");
  return services.pdf.sharedPdfs[0];
};

it("prints a cover and one page for each piece while offline", async () => {
  const pdf = await sharePdf(await renderOffline());

  expect(pdf?.html.match(/<h[12]>[^<]+/g)).toEqual([
    "<h1>Portfolio",
    "<h2>Low tide",
    "<h2>Blue jug",
  ]);
});

it("prints only the chosen collection", async () => {
  const pdf = await sharePdf(await renderOffline("/portfolio/pdf?collectionId=coast"));

  expect(pdf?.html.match(/<h[12]>[^<]+/g)).toEqual(["<h1>Coast/Sea", "<h2>Low tide"]);
});

it("keeps a collection's slash out of the file name", async () => {
  const pdf = await sharePdf(await renderOffline("/portfolio/pdf?collectionId=coast"));

  expect(pdf?.fileName).toBe("mara-coast-sea.pdf");
});

it("omits spot names by default", async () => {
  const pdf = await sharePdf(await renderOffline());

  expect(pdf?.html).not.toContain("Harbour wall");
});

it("prints spot names when asked", async () => {
  const device = await renderOffline();
  await pressControl("switch", "Show spot names");

  expect((await sharePdf(device))?.html).toContain("11 Jun 2027 at Harbour wall");
});

it("omits dates when asked", async () => {
  const device = await renderOffline();
  await pressControl("switch", "Show dates");

  expect((await sharePdf(device))?.html).not.toContain("Jun 2027");
});

it("prints on US Letter when asked", async () => {
  const device = await renderOffline();
  await pressButton(/Paper/);
  await pressControl("radio", "US Letter");

  expect((await sharePdf(device))?.pageSize).toEqual({ widthPt: 612, heightPt: 792 });
});

it("prints the artist statement", async () => {
  const device = await renderOffline();
  await pressButton(/Artist statement/);
  await fillField("Artist statement", "I paint the shore.");
  await pressButton("Save");

  expect((await sharePdf(device))?.html).toContain("I paint the shore.");
});

it("refuses more than 50 pieces", async () => {
  await renderApp("/portfolio/pdf", {
    isOnline: false,
    ...buildPortfolioRecords(range(51).map(() => ({}))),
  });

  expect(await screen.findByText(/A PDF holds up to 50 pieces/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
});

describe("with a missing image", () => {
  const shareWithMissingImage = async (photoId = "jug", url?: string) => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    const device = await renderOffline(url);
    await device.services.files.deleteFile(getPhotoPath(device.userId, photoId, "full"));
    await pressButton("Share PDF");
    warn.mockRestore();
    return device;
  };

  it("names the piece", async () => {
    await shareWithMissingImage();

    expect(await screen.findByText(/Missing: Blue jug\./)).toBeOnTheScreen();
  });

  it("shows an error without titles when no other piece remains", async () => {
    await shareWithMissingImage("tide", "/portfolio/pdf?collectionId=coast");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "The images are not on this phone. Connect to the internet and try again.",
    );
  });

  it("shares the other pieces on request", async () => {
    const { services } = await shareWithMissingImage();

    await pressButton("Share the rest");

    expect(services.pdf.sharedPdfs[0]?.html.match(/<h2>[^<]+/g)).toEqual(["<h2>Low tide"]);
  });
});

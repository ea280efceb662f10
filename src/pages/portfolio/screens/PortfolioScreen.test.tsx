import { buildPortfolioRecords } from "@test/portfolio-records";
import { listPieceTitles } from "@test/portfolio-screen";
import { fillField, flushUpdates, pressButton, pressControl, renderApp } from "@test/render-app";
import { fireEvent, screen } from "@testing-library/react-native";
import range from "lodash/range";

const renderPortfolio = () =>
  renderApp(
    "/portfolio",
    buildPortfolioRecords([
      {
        title: "Red hull",
        medium: "oil",
        startedAt: "2026-09-14T08:00:00.000Z",
        photo: { artworkSurface: "canvas" },
      },
      { title: "Low tide", medium: "watercolour", notes: "Left the hull for last." },
      { title: "Blue jug", medium: "oil" },
    ]),
  );

it("explains starring when it is empty", async () => {
  await renderApp("/portfolio");

  expect(await screen.findByText(/Tap the star on any session photo/)).toBeOnTheScreen();
});

it("captions a piece with its session's date and medium", async () => {
  await renderPortfolio();

  expect(await screen.findByText(/^14 Sept? 2026 · Oil$/)).toBeOnTheScreen();
});

it("renders more pieces as the user scrolls", async () => {
  await renderApp("/portfolio", {
    isOnline: false,
    ...buildPortfolioRecords(range(20).map((index) => ({ title: `Study ${index}` }))),
  });
  expect(screen.queryByText("Study 19")).toBeNull();

  fireEvent.scroll(await screen.findByText("Study 0"), {
    nativeEvent: { contentOffset: { y: 900 }, layoutMeasurement: { height: 700 } },
  });

  expect(await screen.findByText("Study 19")).toBeOnTheScreen();
});

it("filters the pieces beyond the first page too", async () => {
  const studies = range(30).map(() => ({ medium: "ink" as const }));
  await renderApp("/portfolio", {
    isOnline: false,
    ...buildPortfolioRecords([...studies, { title: "Blue jug", medium: "oil" }]),
  });
  await pressButton("Filter");

  await pressControl("radio", "Oil");
  await pressButton("Done");

  expect(listPieceTitles()).toEqual(["Blue jug"]);
});

it("moves a piece with a screen reader action", async () => {
  await renderPortfolio();

  fireEvent(await screen.findByRole("button", { name: /^Red hull/ }), "accessibilityAction", {
    nativeEvent: { actionName: "moveLater" },
  });
  await flushUpdates();

  expect(listPieceTitles()).toEqual(["Low tide", "Red hull", "Blue jug"]);
});

it.each([
  ["Oil", ["Red hull", "Blue jug"]],
  ["2027", ["Low tide", "Blue jug"]],
])("filters by %s in the manual order", async (optionLabel, expectedTitles) => {
  await renderPortfolio();
  await pressButton("Filter");

  await pressControl("radio", optionLabel);
  await pressButton("Done");

  expect(listPieceTitles()).toEqual(expectedTitles);
});

describe("the viewer", () => {
  it("returns an unstarred piece to its position on undo", async () => {
    await renderPortfolio();
    await pressButton(/^Low tide/);
    await pressButton("Unstar");

    await pressButton("Undo");
    await pressButton("Close");

    expect(listPieceTitles()).toEqual(["Red hull", "Low tide", "Blue jug"]);
  });

  it("links to the piece's session", async () => {
    await renderPortfolio();
    await pressButton(/^Low tide/);

    await pressButton("Open the session of 11 Jun");

    expect(await screen.findByText("Left the hull for last.")).toBeOnTheScreen();
  });

  it("hides the caption on a long press", async () => {
    await renderPortfolio();
    await pressButton(/^Red hull/);

    fireEvent(screen.getByRole("button", { name: /^Enlarge photo 1/ }), "longPress");

    expect(screen.queryByText("Oil on canvas")).toBeNull();
  });

  it("shows edited details", async () => {
    await renderPortfolio();
    await pressButton(/^Red hull/);
    await pressButton("Details");
    await fillField("Dimensions", " 18 × 24 cm ");

    await pressButton("Save");

    expect(await screen.findByText("Oil on canvas, 18 × 24 cm")).toBeOnTheScreen();
  });

  it("shows a piece's details after it is unstarred and starred again", async () => {
    await renderPortfolio();
    await pressButton("Add pieces");
    await pressControl("checkbox", "Red hull");
    await pressControl("checkbox", "Red hull");
    await pressButton("Done");

    await pressButton(/^Red hull/);

    expect(screen.getByText("Oil on canvas")).toBeOnTheScreen();
  });
});

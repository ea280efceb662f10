import { buildCollection } from "@test/builders/records";
import { buildPortfolioRecords } from "@test/portfolio-records";
import { listPieceTitles } from "@test/portfolio-screen";
import { fillField, pressButton, pressControl, renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";

const renderPortfolio = () => {
  const collection = buildCollection({ name: "Coast" });
  const photo = { collectionIds: [collection.id] };
  return renderApp("/portfolio", {
    collections: [collection],
    ...buildPortfolioRecords([
      { title: "Red hull", photo },
      { title: "Blue jug" },
      { title: "Low tide", photo },
    ]),
  });
};

const openCollectionMenu = async () => {
  await renderPortfolio();
  await pressControl("radio", "Coast");
  await pressButton("Edit collection");
};

it("shows a collection's pieces in the manual order", async () => {
  await renderPortfolio();

  await pressControl("radio", "Coast");

  expect(listPieceTitles()).toEqual(["Red hull", "Low tide"]);
});

it("creates a collection with the chosen pieces", async () => {
  await renderPortfolio();
  await pressButton("New collection");
  await fillField("Name", "Still life");
  await pressButton("Save");

  await pressControl("checkbox", "Blue jug");
  await pressButton("Done");

  expect(listPieceTitles()).toEqual(["Blue jug"]);
});

it("refuses a name that another collection has", async () => {
  await renderPortfolio();
  await pressButton("New collection");
  await fillField("Name", " coast ");

  await pressButton("Save");

  expect(screen.getByText("You already have a collection with this name")).toBeOnTheScreen();
});

it("removes a piece from a collection", async () => {
  await openCollectionMenu();
  await pressButton("Choose pieces");

  await pressControl("checkbox", "Red hull");
  await pressButton("Done");

  expect(listPieceTitles()).toEqual(["Low tide"]);
});

it("renames a collection", async () => {
  await openCollectionMenu();
  await pressButton("Rename");
  await fillField("Name", "Shore");

  await pressButton("Save");

  expect(await screen.findByRole("radio", { name: "Shore" })).toBeChecked();
});

it("keeps the pieces of a deleted collection", async () => {
  await openCollectionMenu();
  await pressButton("Delete collection");

  await pressButton("Delete");

  expect(screen.queryByText("Coast")).toBeNull();
  expect(listPieceTitles()).toEqual(["Red hull", "Blue jug", "Low tide"]);
});

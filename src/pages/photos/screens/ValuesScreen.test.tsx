import { buildSessionWithPhotos, layOutFrames } from "@test/photo-screens";
import { pressControl, renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";

const VALUES_URL = "/photos/study/values";

const renderValues = async () => {
  await renderApp(VALUES_URL, buildSessionWithPhotos([{ id: "study" }]));
  await layOutFrames();
};

it("opens in greyscale", async () => {
  await renderValues();

  expect(screen.getByRole("img")).toHaveAccessibleName("The photo in greyscale");
});

it("simplifies the photo to the chosen number of values", async () => {
  await renderValues();

  await pressControl("radio", "3 values");

  expect(screen.getByRole("img")).toHaveAccessibleName("The photo in 3 values");
});

it("shows the colour photo beside the values", async () => {
  await renderValues();

  await pressControl("switch", "Compare with colour");
  await layOutFrames();

  expect(screen.getByRole("img", { name: "The photo in colour" })).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "The photo in greyscale" })).toBeOnTheScreen();
});

it("shows that an unknown photo does not exist", async () => {
  await renderApp(VALUES_URL);

  expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});

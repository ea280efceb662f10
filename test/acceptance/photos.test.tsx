import { buildTimerWithPhotos, listPhotos } from "@test/photo-screens";
import { pressButton, renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";

it("opens the paywall, and adds nothing, for a free user's fourth photo", async () => {
  const device = await renderApp("/timer", buildTimerWithPhotos([{}, {}, {}]));
  device.services.imagePicker.setNextResult([{}]);

  await pressButton("Add photo");

  expect(await screen.findByLabelText(/^Needs Premium: Photos/)).toBeOnTheScreen();
  expect(device.services.imagePicker.openedSources).toEqual([]);
  expect(await listPhotos(device)).toHaveLength(3);
});

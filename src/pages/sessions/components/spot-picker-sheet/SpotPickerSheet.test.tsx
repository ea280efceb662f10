import { CENTRAL_LISBON } from "@dev/FakeLocation";
import { offsetCoordinates } from "@test/builders/coordinates";
import { buildDraft, buildSpot } from "@test/builders/records";
import { fillField, pressButton, pressControl } from "@test/render-app";
import { renderMapApp } from "@test/render-map";
import { screen } from "@testing-library/react-native";
import times from "lodash/times";
import type { Spot } from "@/domain/records/spot";

const openPicker = async (spots: Spot[], spotId: string | null = null) => {
  await renderMapApp("/timer", { spots, drafts: [buildDraft({ spotId })] });
  await pressButton(/^Spot: /);
};

const findSpotChip = (name: string) => screen.findByRole("button", { name: `Spot: ${name}` });

it("assigns a saved spot", async () => {
  await openPicker([buildSpot()]);

  await pressControl("radio", /Harbour wall/);

  expect(await findSpotChip("Harbour wall")).toBeOnTheScreen();
});

it("removes the spot", async () => {
  const spot = buildSpot();
  await openPicker([spot], spot.id);

  await pressControl("radio", "No spot");

  expect(await findSpotChip("No spot")).toBeOnTheScreen();
});

it("assigns a spot that is created from it", async () => {
  await openPicker([]);
  await pressButton(/New spot/);
  await fillField("Name", "Tram stop");

  await pressButton("Save spot");

  expect(await findSpotChip("Tram stop")).toBeOnTheScreen();
});

it("assigns the existing spot after a merge", async () => {
  await openPicker([buildSpot(offsetCoordinates(CENTRAL_LISBON, 20))]);
  await pressButton(/New spot/);
  await fillField("Name", "Tram stop");
  await pressButton("Save spot");

  await pressButton("Merge");

  expect(await findSpotChip("Harbour wall")).toBeOnTheScreen();
});

it("returns when the paywall is declined at the free limit", async () => {
  await openPicker(times(10, () => buildSpot()));
  await pressButton(/New spot/);
  await screen.findByLabelText(/Needs Premium: Saved spots/);

  await pressButton("Close");

  expect(await screen.findByRole("heading", { name: "Choose a spot" })).toBeOnTheScreen();
});

it("reaches spots beyond the nearest twenty", async () => {
  await openPicker([buildSpot({ name: "Ribeira", lat: 41.14 }), ...times(20, () => buildSpot())]);

  await pressButton("Show more spots");

  expect(screen.getByText("Ribeira")).toBeOnTheScreen();
});

import { buildSession } from "@test/builders/records";
import { pressButton, renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";
import { findDraft } from "@/lib/database/repositories/session-draft-repository";

const openColourSuggestion = async () => {
  const device = await renderApp("/", {
    sessions: [buildSession({ challengeId: "three-value-study" })],
  });
  await pressButton(/One warm, one cool/);
  return device;
};

it("starts the suggested challenge", async () => {
  const { store } = await openColourSuggestion();

  await pressButton("Start");

  expect(await store.read((db) => findDraft(db, "timer"))).toMatchObject({
    challengeId: "warm-and-cool",
  });
});

it("opens the catalogue at the suggested fundamental", async () => {
  await openColourSuggestion();

  await pressButton("See all challenges");

  expect(screen.getByRole("tab", { name: "Colour" })).toBeSelected();
});

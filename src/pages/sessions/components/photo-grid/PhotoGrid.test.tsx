import {
  buildSessionWithPhotos,
  buildTimerWithPhotos,
  listPhotos,
  SESSION_FORM_URL,
} from "@test/photo-screens";
import { flushUpdates, pressButton, pressControl, renderApp } from "@test/render-app";
import { fireEvent, screen } from "@testing-library/react-native";

it("moves a photo with a screen reader's action", async () => {
  await renderApp(SESSION_FORM_URL, buildSessionWithPhotos([{ photoType: "scene" }, {}]));
  const tile = await screen.findByRole("button", { name: "Photo 1 of 2, Scene" });

  fireEvent(tile, "accessibilityAction", { nativeEvent: { actionName: "moveLater" } });
  await flushUpdates();

  expect(screen.getByRole("button", { name: "Photo 2 of 2, Scene" })).toBeOnTheScreen();
});

it("does not offer to move the first photo earlier", async () => {
  await renderApp(SESSION_FORM_URL, buildSessionWithPhotos([{}, {}]));

  expect(await screen.findByRole("button", { name: /^Photo 1 of 2/ })).toHaveProp(
    "accessibilityActions",
    [{ name: "moveLater", label: "Move later" }],
  );
});

it("stars a photo", async () => {
  const device = await renderApp(SESSION_FORM_URL, buildSessionWithPhotos([{}]));

  await pressControl("checkbox", "Mark photo as portfolio");

  expect(await listPhotos(device)).toMatchObject([{ inPortfolio: true }]);
});

it("returns an unstarred piece to its position on undo", async () => {
  const piece = { inPortfolio: true, portfolioOrder: "a7" };
  const device = await renderApp(SESSION_FORM_URL, buildSessionWithPhotos([piece]));
  await pressControl("checkbox", "Mark photo as portfolio");

  await pressButton("Undo");

  expect(await listPhotos(device)).toMatchObject([piece]);
});

it("shows every photo of a session that a downgrade left over the limit", async () => {
  await renderApp(SESSION_FORM_URL, buildSessionWithPhotos([{}, {}, {}, {}]));

  expect(await screen.findAllByRole("button", { name: /^Photo \d of 4/ })).toHaveLength(4);
  expect(screen.getByText("4 photos")).toBeOnTheScreen();
});

it("shows the upload state of a saved session's photos", async () => {
  await renderApp(SESSION_FORM_URL, { ...buildSessionWithPhotos([{}]), isOnline: false });

  expect(await screen.findByText("Waiting to back up")).toBeOnTheScreen();
});

it("shows no upload state before the session is saved", async () => {
  await renderApp("/timer", buildTimerWithPhotos([{}]));

  expect(await screen.findByText("1 of 3")).toBeOnTheScreen();
  expect(screen.queryByText("Waiting to back up")).toBeNull();
});

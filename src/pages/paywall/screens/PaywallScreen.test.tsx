import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from "@test/render-app";
import { createSignedInDevice, TEST_EMAIL } from "@test/test-device";
import { screen } from "@testing-library/react-native";

it("highlights the limit that opened it", async () => {
  await renderApp("/paywall?feature=savedSpots");

  expect(
    screen.getByLabelText("Needs Premium: Saved spots. Free: 10. Premium: Unlimited."),
  ).toBeOnTheScreen();
});

it("shows the yearly saving", async () => {
  await renderApp("/paywall");

  expect(await screen.findByText("Save 37%")).toBeOnTheScreen();
});

it("states the selected plan's price and renewal", async () => {
  await renderApp("/paywall");

  await pressControl("radio", /Monthly/);

  expect(screen.getByText("£3.99 a month. Renews until you cancel.")).toBeOnTheScreen();
});

it("buys the selected plan", async () => {
  const { api } = await renderApp("/paywall");
  await pressControl("radio", /Monthly/);

  await pressButton("Get Premium");

  expect(api.getAccount(TEST_EMAIL).premiumUntil).toMatch(/^2027-07-12/);
});

it("returns to the previous screen after a purchase", async () => {
  await renderApp("/paywall");

  await pressButton("Get Premium");

  expect(await screen.findByText("Hello, Mara")).toBeOnTheScreen();
});

it("stays open with an error and no change after a refused purchase", async () => {
  const { api, services } = await renderApp("/paywall");
  services.billing.setOutcome("failure");

  await pressButton("Get Premium");

  expect(screen.getByRole("alert")).toHaveTextContent(/could not complete/);
  expect(api.getAccount(TEST_EMAIL).premiumUntil).toBeNull();
});

it("stays open with an error and no change after a slow purchase", async () => {
  const { api, services } = await renderApp("/paywall");
  services.billing.setDelayMs(90_000);

  await pressButton("Get Premium");
  await advanceTime(100_000);

  expect(screen.getByRole("alert")).toHaveTextContent(/taking too long/);
  expect(api.getAccount(TEST_EMAIL).premiumUntil).toBeNull();
});

it("shows no error after a cancelled purchase", async () => {
  const { services } = await renderApp("/paywall");
  services.billing.setOutcome("cancellation");

  await pressButton("Get Premium");

  expect(screen.queryByRole("alert")).toBeNull();
});

it("restores a purchase made on another device", async () => {
  const { services } = await renderApp("/paywall");
  services.billing.addRestorablePurchase("yearly");

  await pressButton("Restore purchases");

  expect(await screen.findByText("Welcome to Premium")).toBeOnTheScreen();
});

it("says when there is nothing to restore", async () => {
  await renderApp("/paywall");

  await pressButton("Restore purchases");

  expect(screen.getByRole("alert")).toHaveTextContent(/No active subscription/);
});

it("redeems at the next launch a purchase that the server missed", async () => {
  const device = await renderApp("/paywall");
  device.api.isUnavailable = true;
  await pressButton("Get Premium");
  device.api.isUnavailable = false;

  await relaunchApp(device, "/paywall");

  expect(await screen.findByText("You have Premium")).toBeOnTheScreen();
});

it("says that Premium is not on sale when the store has no plans", async () => {
  const device = await createSignedInDevice();
  device.services.billing.getPlans = async () => [];

  await launchApp(device, "/paywall");

  expect(await screen.findByText("Premium is not on sale yet")).toBeOnTheScreen();
});

import {
  advanceTime,
  fillField,
  launchApp,
  pressButton,
  relaunchApp,
  renderApp,
} from "@test/render-app";
import { signInWithCode } from "@test/sign-in";
import { createSignedOutDevice, TEST_EMAIL } from "@test/test-device";
import { screen } from "@testing-library/react-native";

const requestCode = async (typedEmail: string) => {
  const device = createSignedOutDevice();
  await launchApp(device);
  await fillField("E-mail", typedEmail);
  await pressButton("Send me a code");
  return device;
};

const enterWrongCode = async () => {
  const { api } = await requestCode(TEST_EMAIL);
  const validCode = api.getLatestCode(TEST_EMAIL);
  const wrongCode = validCode === "000000" ? "111111" : "000000";
  await fillField("6-digit code", wrongCode);
  return { validCode, wrongCode };
};

it("opens onboarding for a new account", async () => {
  const device = createSignedOutDevice();
  await launchApp(device);

  await signInWithCode(device);

  expect(await screen.findByText("Step 1 of 4")).toBeOnTheScreen();
});

it("skips onboarding on a second phone", async () => {
  const firstDevice = await renderApp("/");
  await advanceTime(5000);
  const secondDevice = createSignedOutDevice(firstDevice.api);
  await relaunchApp(secondDevice);

  await signInWithCode(secondDevice);

  expect(await screen.findByText("Hello, Mara")).toBeOnTheScreen();
});

it("ignores the case and outer spaces of the address", async () => {
  const { api } = await requestCode("  Mara@Example.COM ");

  expect(api.messages).toMatchObject([{ to: "mara@example.com" }]);
});

it("names the problem with a malformed address", async () => {
  await requestCode("mara@");

  expect(screen.getByText("Enter an e-mail address, such as you@example.com")).toBeOnTheScreen();
});

it("accepts a pasted code that contains a space", async () => {
  const { api } = await requestCode(TEST_EMAIL);
  const code = api.getLatestCode(TEST_EMAIL);

  await fillField("6-digit code", `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText("Step 1 of 4")).toBeOnTheScreen();
});

it("rejects a wrong code", async () => {
  await enterWrongCode();

  expect(await screen.findByText("Code invalid or expired")).toBeOnTheScreen();
});

it("accepts a code pasted after a wrong one", async () => {
  const { validCode, wrongCode } = await enterWrongCode();

  await fillField("6-digit code", wrongCode + validCode);

  expect(await screen.findByText("Step 1 of 4")).toBeOnTheScreen();
});

it("starts a new code with a digit typed after a wrong one", async () => {
  const { wrongCode } = await enterWrongCode();

  await fillField("6-digit code", `${wrongCode}7`);

  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("7");
});

it("sends a new code after the countdown", async () => {
  const { api } = await requestCode(TEST_EMAIL);
  await advanceTime(31_000);

  await pressButton("Send a new code");

  expect(api.messages).toHaveLength(2);
});

it("shows a banner while offline", async () => {
  const device = createSignedOutDevice();
  device.services.connectivity.setOnline(false);

  await launchApp(device);

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
});

it("says when the server is unavailable", async () => {
  const device = createSignedOutDevice();
  device.api.isUnavailable = true;
  await launchApp(device);
  await fillField("E-mail", TEST_EMAIL);

  await pressButton("Send me a code");

  expect(await screen.findByText(/having trouble just now/)).toBeOnTheScreen();
});

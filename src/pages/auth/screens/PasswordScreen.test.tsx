import { fillField, launchApp, pressButton } from "@test/render-app";
import { createSignedOutDevice, TEST_EMAIL } from "@test/test-device";
import { screen } from "@testing-library/react-native";

const openPasswordScreen = async (email = TEST_EMAIL) => {
  const device = createSignedOutDevice();
  device.api.createAccount(TEST_EMAIL);
  device.api.getAccount(TEST_EMAIL).password = "ultramarine";
  await launchApp(device);
  await fillField("E-mail", email);
  await pressButton("Use a password instead");
  return device;
};

it("signs in with the right password", async () => {
  await openPasswordScreen();
  await fillField("Password", "ultramarine");

  await pressButton("Sign in");

  expect(await screen.findByText("Step 1 of 4")).toBeOnTheScreen();
});

it("rejects a wrong password", async () => {
  await openPasswordScreen();
  await fillField("Password", "burnt sienna");

  await pressButton("Sign in");

  expect(await screen.findByText("That e-mail and password do not match")).toBeOnTheScreen();
});

it.each([
  { linkLabel: "Forgotten your password?", email: TEST_EMAIL },
  { linkLabel: "Create an account with a password", email: "new@example.com" },
])("sets a password with a code through '$linkLabel'", async ({ linkLabel, email }) => {
  const { api } = await openPasswordScreen(email);
  await pressButton(linkLabel);
  await fillField("New password", "yellow ochre");
  await pressButton("Send me a code");

  await fillField("6-digit code", api.getLatestCode(email));

  expect(api.getAccount(email).password).toBe("yellow ochre");
});

it("refuses a short new password", async () => {
  await openPasswordScreen();
  await pressButton("Forgotten your password?");
  await fillField("New password", "ochre");

  await pressButton("Send me a code");

  expect(screen.getByText("Use at least 8 characters")).toBeOnTheScreen();
});

import { advanceTime, fillField, launchApp, pressButton, pressControl } from "@test/render-app";
import { signInWithCode } from "@test/sign-in";
import { createSignedOutDevice, TEST_EMAIL } from "@test/test-device";
import { screen } from "@testing-library/react-native";

const openOnboarding = async () => {
  const device = createSignedOutDevice();
  device.services.permissions.setStatus("location", "undetermined");
  await launchApp(device);
  await signInWithCode(device);
  return device;
};

const openLocationStep = async () => {
  const device = await openOnboarding();
  await fillField("Your name", " Inês ");
  await pressButton("Continue");
  await pressControl("checkbox", "Gouache");
  await pressButton("Continue");
  await pressControl("radio", /2 hours a week/);
  await pressButton("Continue");
  return device;
};

it("requires a name", async () => {
  await openOnboarding();

  await pressButton("Continue");

  expect(screen.getByText("Enter your name")).toBeOnTheScreen();
});

it("stores the name, media and first goal", async () => {
  const { api } = await openLocationStep();

  await pressButton("Not now");
  await advanceTime(5000);

  expect(api.getAccount(TEST_EMAIL).getRecords()).toMatchObject({
    profile: { displayName: "Inês", media: ["gouache"] },
    goals: [{ type: "minutesPerWeek", target: 2, targetUnit: "hours" }],
  });
});

it.each([
  ["Use my location", ["location"]],
  ["Not now", []],
])("after '%s' has prompted for %j", async (buttonLabel, expectedPrompts) => {
  const { services } = await openLocationStep();

  await pressButton(buttonLabel);

  expect(services.permissions.promptedNames).toEqual(expectedPrompts);
});

it("leads to Home when location is denied", async () => {
  const { services } = await openLocationStep();
  services.permissions.setAnswer("location", "blocked");

  await pressButton("Use my location");

  expect(await screen.findByText("Hello, Inês")).toBeOnTheScreen();
});

import { buildPhoto, buildSession, buildSpot } from "@test/builders/records";
import { launchApp, pressButton, renderApp } from "@test/render-app";
import { createSignedInDevice, TEST_EMAIL } from "@test/test-device";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

it("syncs pending records before it shares the JSON file", async () => {
  const device = await createSignedInDevice({ sessions: [buildSession({ title: "Low tide" })] });
  device.api.isUnavailable = true;
  await launchApp(device, "/settings/export");
  device.api.isUnavailable = false;

  await pressButton("Prepare my export");
  await pressButton(/Share the JSON file/);

  expect(device.services.sharing.sharedTexts).toMatchObject([
    { fileName: "pochade-2027-06-12.json", text: expect.stringContaining('"title": "Low tide"') },
  ]);
});

it("opens the link to the photo archive", async () => {
  const session = buildSession();
  await renderApp("/settings/export", {
    sessions: [session],
    photos: [buildPhoto({ sessionId: session.id })],
  });
  await pressButton("Prepare my export");

  await pressButton(/Download the photo archive/);

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining("https://api.pochade.test/account/"),
  );
});

it("counts the records that the export lacks", async () => {
  const spot = buildSpot();
  const device = await createSignedInDevice({ spots: [spot] });
  device.api.getAccount(TEST_EMAIL).rejectionReasons.set(spot.id, "name: is invalid");
  await launchApp(device, "/settings/export");

  await pressButton("Prepare my export");

  expect(await screen.findByText("1 item is missing")).toBeOnTheScreen();
});

it("is disabled while offline", async () => {
  await renderApp("/settings/export", { isOnline: false });

  expect(screen.getByRole("button", { name: "Prepare my export" })).toBeDisabled();
});

import { buildPhoto, buildSession } from "@test/builders/records";
import { advanceTime, pressButton, renderApp } from "@test/render-app";
import { setDeviceTime } from "@test/session-steps";
import { signInWithCode } from "@test/sign-in";
import { TEST_EMAIL } from "@test/test-device";
import { act, screen } from "@testing-library/react-native";

const signInAfterRejection = async () => {
  const session = buildSession({ title: "Low tide" });
  const device = await renderApp("/", {
    isOnline: false,
    sessions: [session],
    photos: [buildPhoto({ sessionId: session.id })],
  });
  await pressButton("Start session");
  device.api.getAccount(TEST_EMAIL).tokens.clear();
  act(() => device.services.connectivity.setOnline(true));
  await signInWithCode(device);
  return device;
};

describe("a 401 with unsynced work, then sign-in to the same account", () => {
  it("uploads everything", async () => {
    const { api } = await signInAfterRejection();

    await advanceTime(1000);

    expect(api.getAccount(TEST_EMAIL).getRecords()).toMatchObject({
      sessions: [{ title: "Low tide" }],
      photos: [{ storageKey: expect.any(String) }],
    });
  });

  it("keeps the running timer", async () => {
    await signInAfterRejection();

    await setDeviceTime("10:25");

    expect(await screen.findByRole("timer")).toHaveTextContent("25:00");
  });
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { ServicesContext } from "@/lib/services/ServicesContext";
import {
  createSignedInDevice,
  type DeviceOptions,
  type SignedInDevice,
  type TestDevice,
} from "./test-device";

// Long enough for a chain of local reads and renders, each of which takes one timer tick.
const RENDER_TICK_COUNT = 5;

/** Advances the fake clock and runs the timers and promises that come due. */
export const advanceTime = (durationMs: number): Promise<void> =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const flushUpdates = async (): Promise<void> => {
  for (let tick = 0; tick < RENDER_TICK_COUNT; tick += 1) {
    await advanceTime(1);
  }
};

/** Renders the real routes on `device`. */
export const launchApp = async ({ services }: TestDevice, url = "/"): Promise<void> => {
  renderRouter("src/app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
};

/** Kills the running app and launches it again; only what it stored survives. */
export const relaunchApp = async (device: TestDevice, url = "/"): Promise<void> => {
  screen.unmount();
  await flushUpdates();
  await launchApp(device, url);
};

/** Launches the app at `url`, signed in to an account that holds the records in `options`. */
export const renderApp = async (url: string, options?: DeviceOptions): Promise<SignedInDevice> => {
  const device = await createSignedInDevice(options);
  await launchApp(device, url);
  return device;
};

export const pressControl = async (
  role: "button" | "checkbox" | "radio" | "switch" | "tab" | "link",
  name: string | RegExp,
): Promise<void> => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
};

export const pressButton = (name: string | RegExp): Promise<void> => pressControl("button", name);

export const fillField = async (label: string, text: string): Promise<void> => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
};

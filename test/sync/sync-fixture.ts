import { FakeApi } from "@dev/fake-api/FakeApi";
import { HeadlessDevice } from "./HeadlessDevice";

export const EMAIL = "mara@example.com";

const devices: HeadlessDevice[] = [];

afterEach(() => Promise.all(devices.splice(0).map((device) => device.killApp())));

/** Runs the timers that follow a write, and the requests that they start. */
export const flushWorkers = (): Promise<void> => jest.advanceTimersByTimeAsync(1000);

/** Runs `write` as a device whose clock says `deviceTime`. */
export const writeAtTime = async (
  deviceTime: string | number,
  write: () => Promise<unknown>,
): Promise<void> => {
  const serverTime = Date.now();
  jest.setSystemTime(new Date(deviceTime));
  await write();
  jest.setSystemTime(serverTime);
};

/** Starts fake timers at 09:00 UTC on 12 June 2027, and a fake API with one account. */
export const createSyncFixture = () => {
  // undici reads bodies through queueMicrotask.
  jest.useFakeTimers({
    now: new Date("2027-06-12T09:00:00.000Z"),
    doNotFake: ["queueMicrotask", "nextTick"],
  });
  const api = new FakeApi();
  api.createAccount(EMAIL);

  const createDevice = (): HeadlessDevice => {
    const server = { apiBaseUrl: "http://api.test", fetch: api.fetch };
    const device = new HeadlessDevice(server, api.createAccount(EMAIL));
    devices.push(device);
    return device;
  };

  /** Returns a signed-in device whose first sync has ended. */
  const launchDevice = async (): Promise<HeadlessDevice> => {
    const device = createDevice();
    await device.launchApp();
    await jest.advanceTimersByTimeAsync(0);
    return device;
  };

  return { api, server: api.getAccount(EMAIL), createDevice, launchDevice };
};

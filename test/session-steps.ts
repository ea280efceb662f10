import type { Session } from "@/domain/records/session";
import { advanceTime, pressButton } from "./render-app";
import type { SignedInDevice } from "./test-device";
import { listSessions } from "./test-store";

/** Sets the device's clock, in London time, and lets the timer redraw. */
export const setDeviceTime = async (time: string, date = "2027-06-12"): Promise<void> => {
  jest.setSystemTime(new Date(`${date}T${time}`));
  await advanceTime(500);
};

export const readSessions = ({ store }: SignedInDevice): Promise<Session[]> =>
  store.read(listSessions);

/** Saves the open form of a new session and closes its summary. */
export const saveNewSession = async (): Promise<void> => {
  await pressButton("Save session");
  await pressButton("Done");
};

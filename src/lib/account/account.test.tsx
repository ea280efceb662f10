import { buildSession } from "@test/builders/records";
import { createSignedOutDevice, TEST_EMAIL } from "@test/test-device";
import { listSessions } from "@test/test-store";
import { AppState } from "react-native";
import { getCredentials } from "@/lib/auth/credentials";
import { insertSession } from "@/lib/database/repositories/session-repository";
import { openAccount } from "./account";

const openSyncedAccount = async () => {
  const { api, services } = createSignedOutDevice();
  const credentials = getCredentials(api.createAccount(TEST_EMAIL));
  const account = await openAccount(services, credentials, jest.fn());
  await jest.runAllTimersAsync();
  return { account, server: api.getAccount(TEST_EMAIL) };
};

it("syncs when the app returns to the foreground", async () => {
  const { account, server } = await openSyncedAccount();
  server.pushChanges({ sessions: [buildSession()] });
  const onAppStateChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  onAppStateChange?.("active");
  await jest.runAllTimersAsync();

  expect(await account.store.read(listSessions)).toHaveLength(1);
});

it("cancels a scheduled sync when it closes", async () => {
  const { account } = await openSyncedAccount();
  await account.store.write((db) => insertSession(db, buildSession()));

  await account.close();

  expect(jest.getTimerCount()).toBe(0);
});

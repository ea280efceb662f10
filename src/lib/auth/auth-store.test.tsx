import { buildPhoto, buildSession } from "@test/builders/records";
import { dropResponse } from "@test/sync/faults";
import type { Interceptor } from "@test/sync/HeadlessDevice";
import { createSignedInDevice, TEST_EMAIL } from "@test/test-device";
import { createAuthStore } from "./auth-store";
import { loadCredentials } from "./credentials";

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const launchDevice = async () => {
  const session = buildSession();
  const { api, services } = await createSignedInDevice({
    sessions: [session],
    photos: [buildPhoto({ sessionId: session.id })],
  });
  const fetch = jest.fn(services.fetch);
  const authStore = createAuthStore({ ...services, fetch });
  await authStore.getState().restoreAccount();
  await jest.runAllTimersAsync();

  return {
    api,
    services,
    authStore,
    interceptNextRequest: (interceptor: Interceptor) =>
      fetch.mockImplementationOnce((input, init) => interceptor(() => services.fetch(input, init))),
    syncNow: async () => {
      await authStore.getState().account?.syncEngine.syncNow();
      await flushPromises();
    },
    changePassword: () => {
      api.sendCode(TEST_EMAIL);
      return authStore.getState().changePassword("yellow ochre", api.getLatestCode(TEST_EMAIL));
    },
  };
};

type Device = Awaited<ReturnType<typeof launchDevice>>;

/** Runs `action` after the server has applied the next request, and before its response arrives. */
const runBeforeNextResponse = (device: Device, action: () => Promise<void>) =>
  device.interceptNextRequest(async (sendRequest) => {
    const response = await sendRequest();
    await action();
    return response;
  });

describe("a password change", () => {
  it("stores the account's new token", async () => {
    const { api, services, changePassword } = await launchDevice();

    await changePassword();

    const credentials = await loadCredentials(services.credentialStore);
    expect([...api.getAccount(TEST_EMAIL).tokens]).toEqual([credentials?.token]);
  });

  it("keeps the device signed in when a sync gets its 401 first", async () => {
    const device = await launchDevice();
    runBeforeNextResponse(device, device.syncNow);

    await device.changePassword();
    await flushPromises();

    expect(device.authStore.getState().account?.user.hasPassword).toBe(true);
  });

  it("does not undo a sign-out that precedes its response", async () => {
    const device = await launchDevice();
    runBeforeNextResponse(device, () => {
      device.services.connectivity.setOnline(false);
      return device.authStore.getState().signOut();
    });

    await device.changePassword();

    expect(await loadCredentials(device.services.credentialStore)).toBeNull();
  });
});

describe("deleting the account", () => {
  it("never asks for a sign-in when a sync gets its 401 first", async () => {
    const device = await launchDevice();
    const noticeReasons: unknown[] = [];
    device.authStore.subscribe(({ signOutNotice }) => noticeReasons.push(signOutNotice?.reason));
    runBeforeNextResponse(device, device.syncNow);

    await device.authStore.getState().deleteAccount();
    await flushPromises();

    expect(noticeReasons).toEqual(["accountDeleted"]);
  });

  it("is completed by the next sync when its response is lost", async () => {
    const { authStore, services, interceptNextRequest, syncNow } = await launchDevice();
    interceptNextRequest(dropResponse);
    await expect(authStore.getState().deleteAccount()).rejects.toThrow("DELETE /account failed");

    await syncNow();

    expect(services.databases.listDatabaseNames()).toEqual([]);
  });
});

describe("an account that another device has deleted", () => {
  it.each(["syncNow", "changePassword"] as const)("is reported by %s", async (actionName) => {
    const device = await launchDevice();
    device.api.deleteAccount(TEST_EMAIL);

    await device[actionName]();

    expect(device.authStore.getState()).toMatchObject({
      account: null,
      signOutNotice: { reason: "accountDeleted" },
    });
  });

  it("is erased from this device", async () => {
    const { api, services, syncNow } = await launchDevice();
    api.deleteAccount(TEST_EMAIL);

    await syncNow();

    expect(services.databases.listDatabaseNames()).toEqual([]);
    expect(services.files.listPaths()).toEqual([]);
  });
});

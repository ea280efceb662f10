import { fakeFileSystem } from "@test/fakes/native/file-system";
import { credentialStore } from "./credential-store";

jest.mock("expo-file-system", () => require("@test/fakes/native/file-system").fakeFileSystem);

jest.mock("expo-secure-store", () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
  };
});

const reinstallApp = (): void => {
  fakeFileSystem.Paths.document.delete();
  fakeFileSystem.Paths.document.create();
};

describe("credentialStore", () => {
  it("returns the credentials that this installation wrote", async () => {
    await credentialStore.writeCredentials('{"token":"t0ken"}');

    expect(await credentialStore.readCredentials()).toBe('{"token":"t0ken"}');
  });

  it("ignores the credentials that an earlier installation left in the keychain", async () => {
    await credentialStore.writeCredentials('{"token":"t0ken"}');

    reinstallApp();

    expect(await credentialStore.readCredentials()).toBeNull();
  });
});

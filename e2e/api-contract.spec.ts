import { FakeApi } from "@dev/fake-api/FakeApi";
import { LISBON_PLACES } from "@dev/fake-api/lisbon-places";
import { readLatestCode } from "@dev/inbox";
import { test } from "@playwright/test";
import { defineAccountContract } from "./contract/account-contract";
import type { ApiTarget } from "./contract/api-target";
import { defineAuthContract } from "./contract/auth-contract";
import { definePhotoContract } from "./contract/photo-contract";
import { definePlaceContract } from "./contract/place-contract";
import { defineSyncContract } from "./contract/sync-contract";
import { API_BASE_URL } from "./support/addresses";

const fakeApi = new FakeApi();
fakeApi.nearbyPlaces = LISBON_PLACES;

const TARGETS: Record<string, ApiTarget> = {
  "the fake API": {
    apiBaseUrl: "http://api.test",
    fetch: fakeApi.fetch,
    readCode: async (email) => fakeApi.getLatestCode(email),
  },
  "the server": {
    apiBaseUrl: API_BASE_URL,
    fetch,
    readCode: (email) => readLatestCode(API_BASE_URL, email),
  },
};

for (const [name, target] of Object.entries(TARGETS)) {
  test.describe(name, () => {
    defineAuthContract(target);
    defineSyncContract(target);
    definePhotoContract(target);
    defineAccountContract(target);
    definePlaceContract(target);
  });
}

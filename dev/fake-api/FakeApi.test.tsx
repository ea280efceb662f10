import { createApiClient } from "@/lib/api/api-client";
import { pullChanges, requestCode, verifyCode } from "@/lib/api/generated/sdk.gen";
import { FakeApi } from "./FakeApi";

const EMAIL = "mara@example.com";

const createSignedInClient = () => {
  const api = new FakeApi();
  const { token } = api.createAccount(EMAIL);
  const services = { apiBaseUrl: "http://api.test", fetch: api.fetch };
  return { api, client: createApiClient(services, { token, onUnauthorized: jest.fn() }) };
};

// The .tsx extension selects the jest-expo project, whose screen tests use fake timers.
beforeEach(() => jest.useFakeTimers());

it("signs in with the latest code", async () => {
  const { api, client } = createSignedInClient();
  await requestCode({ client, body: { email: EMAIL } });

  const { data } = await verifyCode({
    client,
    body: { email: EMAIL, code: api.getLatestCode(EMAIL) },
  });

  expect(data.user.email).toBe(EMAIL);
});

it.each([
  [503, "isUnavailable"],
  [401, "isUnauthorized"],
] as const)("answers %i while %s is set", async (expectedStatus, switchName) => {
  const { api, client } = createSignedInClient();

  api[switchName] = true;

  await expect(pullChanges({ client })).rejects.toMatchObject({ status: expectedStatus });
});

it.each([
  [4999, 0],
  [5000, 1],
])("after %i of 5000 ms of latency has sent %i responses", async (elapsedMs, expectedCount) => {
  const { api, client } = createSignedInClient();
  const onResponse = jest.fn();
  api.latencyMs = 5000;

  void pullChanges({ client }).then(onResponse);
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(onResponse).toHaveBeenCalledTimes(expectedCount);
});

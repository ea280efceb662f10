import type { Services } from "@/lib/services/services.types";
import { createApiClient } from "./api-client";
import { downloadPhoto, pullChanges, signOut, uploadPhoto } from "./generated/sdk.gen";

const createSignedInClient = (fetch: Services["fetch"]) => {
  const onUnauthorized = jest.fn();
  const services = { apiBaseUrl: "http://api.test", fetch };
  return { client: createApiClient(services, { token: "t0ken", onUnauthorized }), onUnauthorized };
};

const respondWith = (status: number, body: unknown) => async () => Response.json(body, { status });

const neverRespond = () => new Promise<Response>(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("sends the token as a bearer header", async () => {
  const { client } = createSignedInClient(respondWith(200, {}));

  const { request } = await pullChanges({ client });

  expect(request.headers.get("Authorization")).toBe("Bearer t0ken");
});

it.each([
  ["one message", { message: "since: is negative" }, "since: is negative"],
  ["several messages", { message: ["a: is missing", "b: is long"] }, "a: is missing; b: is long"],
  ["no message", "<html>Bad request</html>", "HTTP status 400"],
])("throws an ApiError for an error body with %s", async (_case, body, expectedMessage) => {
  const { client } = createSignedInClient(respondWith(400, body));

  await expect(pullChanges({ client })).rejects.toMatchObject({
    name: "ApiError",
    status: 400,
    message: expectedMessage,
  });
});

it("calls onUnauthorized after a 401", async () => {
  const { client, onUnauthorized } = createSignedInClient(respondWith(401, {}));

  await expect(pullChanges({ client })).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it("does not call onUnauthorized after a 401 from an /auth route", async () => {
  const { client, onUnauthorized } = createSignedInClient(respondWith(401, {}));

  await expect(signOut({ client })).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it("reports the token that a request carried, not the one that has replaced it", async () => {
  const { client, onUnauthorized } = createSignedInClient(async () => {
    client.setConfig({ auth: "new-t0ken" });
    return Response.json({}, { status: 401 });
  });

  await expect(pullChanges({ client })).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledWith(expect.any(Error), "t0ken");
});

it("throws a NetworkError when the connection fails", async () => {
  const { client } = createSignedInClient(() => Promise.reject(new TypeError("fetch failed")));

  await expect(pullChanges({ client })).rejects.toMatchObject({
    name: "NetworkError",
    message: "GET /sync failed",
    isTimeout: false,
  });
});

it("throws a NetworkError for a photo that is shorter than its Content-Length", async () => {
  const headers = { "Content-Type": "image/jpeg", "Content-Length": "4" };
  const { client } = createSignedInClient(async () => new Response(new Uint8Array(3), { headers }));

  await expect(downloadPhoto({ client, path: { photoId: "p" } })).rejects.toMatchObject({
    name: "NetworkError",
    cause: { message: "byteLength 3 is less than Content-Length 4" },
  });
});

it.each(["", '{"cursor":'])("throws a NetworkError for the truncated JSON %p", async (body) => {
  const headers = { "Content-Type": "application/json; charset=utf-8" };
  const { client } = createSignedInClient(async () => new Response(body, { headers }));

  await expect(pullChanges({ client })).rejects.toMatchObject({ name: "NetworkError" });
});

it.each([
  ["headers", neverRespond],
  ["body", async () => new Response(new ReadableStream())],
])("times out when the response's %s never arrive", async (_part, fetch) => {
  const { client } = createSignedInClient(fetch);

  const result = pullChanges({ client }).catch((error) => error);
  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({
    message: "GET /sync timed out after 30000 ms",
    isTimeout: true,
  });
});

it("allows two minutes for a photo", async () => {
  const { client } = createSignedInClient(neverRespond);

  const upload = uploadPhoto({ client, query: { photoId: "p" }, body: new Blob(["jpeg"]) });
  const result = upload.catch((error) => error);
  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({ message: "POST /photos timed out after 120000 ms" });
});

it("rejects as soon as the caller aborts", async () => {
  const controller = new AbortController();
  const { client } = createSignedInClient(() => {
    controller.abort();
    return neverRespond();
  });

  await expect(pullChanges({ client, signal: controller.signal })).rejects.toMatchObject({
    message: "GET /sync was aborted",
  });
});

it("leaves no timer behind after a response", async () => {
  const { client } = createSignedInClient(respondWith(200, {}));

  await pullChanges({ client });

  expect(jest.getTimerCount()).toBe(0);
});

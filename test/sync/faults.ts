import type { Interceptor } from "./HeadlessDevice";

export const forwardRequest: Interceptor = (sendRequest) => sendRequest();

export const dropRequest: Interceptor = () => Promise.reject(new TypeError("connection refused"));

/** The server applies the request, and the device never learns of it. */
export const dropResponse: Interceptor = async (sendRequest) => {
  await sendRequest();
  throw new TypeError("connection reset");
};

export const neverRespond: Interceptor = () => new Promise(() => {});

export const respondWithStatus =
  (status: number): Interceptor =>
  async () =>
    Response.json({ message: `status ${status}` }, { status });

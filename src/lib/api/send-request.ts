import type { Services } from "@/lib/services/services.types";
import { NetworkError } from "./api-error";

// On Android, expo/fetch resolves with the partial body when the connection drops, so both readers
// check that the body is complete.
const readImageBody = async (response: Response): Promise<ArrayBuffer> => {
  const body = await response.arrayBuffer();
  const contentLength = Number(response.headers.get("Content-Length"));
  if (body.byteLength < contentLength) {
    throw new Error(`byteLength ${body.byteLength} is less than Content-Length ${contentLength}`);
  }
  return body;
};

const readTextBody = async (response: Response): Promise<string> => {
  const body = await response.text();
  // Compressed JSON has no Content-Length, but it fails to parse when it is truncated.
  if (response.headers.get("Content-Type")?.startsWith("application/json")) {
    JSON.parse(body);
  }
  return body;
};

const bufferResponse = async (response: Response): Promise<Response> => {
  const { status, headers } = response;
  // React Native's Response decodes an ArrayBuffer as Latin-1, so text is buffered as a string.
  const isImage = headers.get("Content-Type")?.startsWith("image/");
  const body = isImage ? await readImageBody(response) : await readTextBody(response);
  return new Response(body === "" ? null : body, { status, headers });
};

const rejectOnAbort = (signal: AbortSignal): Promise<never> =>
  new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("request was aborted")));
  });

/** Resolves with a fully buffered response, or rejects with a NetworkError. */
export const sendRequest = async (
  fetch: Services["fetch"],
  request: Request,
  timeoutMs: number,
): Promise<Response> => {
  const requestLine = `${request.method} ${new URL(request.url).pathname}`;
  if (request.signal.aborted) {
    throw new NetworkError(`${requestLine} was aborted`);
  }

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener("abort", abortRequest);
  try {
    // On Android, expo/fetch does not reject the read of a body after an abort.
    return await Promise.race([
      rejectOnAbort(controller.signal),
      fetch(request, { signal: controller.signal }).then(bufferResponse),
    ]);
  } catch (cause) {
    if (request.signal.aborted) {
      throw new NetworkError(`${requestLine} was aborted`);
    }
    if (controller.signal.aborted) {
      throw new NetworkError(`${requestLine} timed out after ${timeoutMs} ms`, { isTimeout: true });
    }
    throw new NetworkError(`${requestLine} failed`, { cause });
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener("abort", abortRequest);
  }
};

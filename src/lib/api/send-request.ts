import type { Services } from "@/lib/services/services.types";
import { NetworkError } from "./api-error";

const bufferResponse = async (response: Response): Promise<Response> => {
  const { status, headers } = response;
  // React Native's Response decodes an ArrayBuffer as Latin-1, so text is buffered as a string.
  const isImage = headers.get("Content-Type")?.startsWith("image/");
  const body = isImage ? await response.arrayBuffer() : await response.text();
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
    // On Android, expo/fetch never settles the read of an interrupted body, even after an abort.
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

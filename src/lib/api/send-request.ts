import type { Services } from "@/lib/services/services.types";
import { NetworkError } from "./api-error";

const bufferResponse = async (response: Response): Promise<Response> => {
  const { status, headers } = response;
  // React Native's Response decodes an ArrayBuffer as Latin-1, so text is buffered as a string.
  const isImage = headers.get("Content-Type")?.startsWith("image/");
  const body = isImage ? await response.arrayBuffer() : await response.text();
  return new Response(body === "" ? null : body, { status, headers });
};

/**
 * Resolves with a fully buffered response, or rejects with a NetworkError. The timeout and
 * `request.signal` reject by themselves, because on Android expo/fetch never settles the read of
 * a body that was interrupted.
 */
export const sendRequest = (
  fetch: Services["fetch"],
  request: Request,
  timeoutMs: number,
): Promise<Response> =>
  new Promise((resolve, reject) => {
    const requestLine = `${request.method} ${new URL(request.url).pathname}`;
    const controller = new AbortController();

    const timer = setTimeout(() => {
      failRequest(`timed out after ${timeoutMs} ms`, { isTimeout: true });
    }, timeoutMs);

    const failRequest = (reason: string, options?: { isTimeout?: true; cause?: unknown }): void => {
      clearTimeout(timer);
      reject(new NetworkError(`${requestLine} ${reason}`, options));
      controller.abort();
    };

    if (request.signal.aborted) {
      failRequest("was aborted");
      return;
    }
    request.signal.addEventListener("abort", () => failRequest("was aborted"));

    fetch(request, { signal: controller.signal })
      .then(bufferResponse)
      .then((response) => {
        clearTimeout(timer);
        resolve(response);
      })
      .catch((cause: unknown) => failRequest("failed", { cause }));
  });

import { z } from "zod";
import type { Services } from "@/lib/services/services.types";
import { ApiError, HTTP_STATUS } from "./api-error";
import { type Client, createClient } from "./generated/client";
import { sendRequest } from "./send-request";

const REQUEST_TIMEOUT_MS = 30_000;
const PHOTO_TIMEOUT_MS = 120_000;

export type ApiClient = Client;

type Authorization = { token: string; onUnauthorized: () => void };

const errorBodySchema = z.object({ message: z.union([z.string(), z.array(z.string())]) });

const createApiError = (status: number, body: unknown): ApiError => {
  // A proxy in front of the server answers with HTML.
  const message = errorBodySchema.safeParse(body).data?.message ?? `HTTP status ${status}`;
  return new ApiError(status, [message].flat().join("; "));
};

/** Pass the result as `client` to the generated functions. They throw ApiError or NetworkError. */
export const createApiClient = (
  services: Pick<Services, "apiBaseUrl" | "fetch">,
  authorization?: Authorization,
): ApiClient => {
  const client = createClient({
    baseUrl: services.apiBaseUrl,
    auth: authorization?.token,
    throwOnError: true,
    fetch: (input, init) => {
      const request = input instanceof Request ? input : new Request(input, init);
      const isPhoto = new URL(request.url).pathname.includes("/photos");
      return sendRequest(services.fetch, request, isPhoto ? PHOTO_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    },
  });

  client.interceptors.error.use((error, response: Response | undefined, request, { url }) => {
    if (response === undefined) {
      return error;
    }
    // A password change revokes the token of the requests in flight, and issues a new one.
    const hasCurrentToken =
      request.headers.get("Authorization") === `Bearer ${client.getConfig().auth}`;
    if (
      response.status === HTTP_STATUS.unauthorized &&
      hasCurrentToken &&
      !url.startsWith("/auth/")
    ) {
      authorization?.onUnauthorized();
    }
    return createApiError(response.status, error);
  });

  return client;
};

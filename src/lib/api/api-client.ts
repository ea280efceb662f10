import { z } from "zod";
import type { Services } from "@/lib/services/services.types";
import { ApiError, isUnauthorizedError } from "./api-error";
import { type Client, createClient } from "./generated/client";
import { sendRequest } from "./send-request";

const REQUEST_TIMEOUT_MS = 30_000;
const PHOTO_TIMEOUT_MS = 120_000;

export type ApiClient = Client;

/** `token` is the one that the request carried, which a password change may have replaced. */
export type UnauthorizedListener = (error: ApiError, token: string) => void;

type Authorization = { token: string; onUnauthorized: UnauthorizedListener };

const errorBodySchema = z.object({
  message: z.union([z.string(), z.array(z.string())]),
  errorCode: z.string().optional(),
});

const createApiError = (status: number, body: unknown): ApiError => {
  // A proxy in front of the server answers with HTML.
  const { data } = errorBodySchema.safeParse(body);
  const message = data?.message ?? `HTTP status ${status}`;
  return new ApiError(status, [message].flat().join("; "), data?.errorCode);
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
    const apiError = createApiError(response.status, error);
    const token = request.headers.get("Authorization")?.replace("Bearer ", "");
    if (isUnauthorizedError(apiError) && token !== undefined && !url.startsWith("/auth/")) {
      authorization?.onUnauthorized(apiError, token);
    }
    return apiError;
  });

  return client;
};

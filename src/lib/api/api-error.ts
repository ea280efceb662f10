import type { ErrorResponse } from "./generated/types.gen";

const ACCOUNT_DELETED_CODE: ErrorResponse["errorCode"] = "accountDeleted";

export const HTTP_STATUS = {
  unauthorized: 401,
  notFound: 404,
  requestTimeout: 408,
  tooManyRequests: 429,
  internalServerError: 500,
} as const;

/** The server answered with a status outside 2xx. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  readonly errorCode: string | undefined;

  constructor(status: number, message: string, errorCode?: string) {
    super(message);
    this.status = status;
    this.errorCode = errorCode;
  }
}

/** No complete response arrived. The server may still have applied the request. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";
  readonly isTimeout: boolean;

  constructor(message: string, options: { isTimeout?: boolean; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.isTimeout = options.isTimeout ?? false;
  }
}

export const isUnauthorizedError = (error: unknown): boolean =>
  error instanceof ApiError && error.status === HTTP_STATUS.unauthorized;

export const isAccountDeletedError = (error: ApiError): boolean =>
  error.errorCode === ACCOUNT_DELETED_CODE;

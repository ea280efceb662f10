import { ApiError, HTTP_STATUS, NetworkError } from "@/lib/api/api-error";
import { i18n } from "@/lib/i18n/i18n";

/** `credentialType` is what a 401 response has rejected. */
export const getAuthErrorMessage = (
  error: unknown,
  credentialType: "code" | "password" = "code",
): string => {
  if (error instanceof NetworkError) {
    return i18n.t("auth.errors.unreachable");
  }
  if (!(error instanceof ApiError)) {
    console.warn("storing the sign-in result failed", error);
    return i18n.t("common.errors.writeFailed");
  }
  switch (error.status) {
    case HTTP_STATUS.unauthorized:
      return credentialType === "code"
        ? i18n.t("auth.errors.invalidCode")
        : i18n.t("auth.errors.invalidPassword");
    case HTTP_STATUS.tooManyRequests:
      return i18n.t("auth.errors.tooManyAttempts");
    default:
      return i18n.t("auth.errors.unavailable");
  }
};

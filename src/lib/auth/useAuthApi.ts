import { createApiClient } from "@/lib/api/api-client";
import { requestCode, signInWithPassword, verifyCode } from "@/lib/api/generated/sdk.gen";
import type {
  SignInResult,
  SignInWithPasswordData,
  VerifyCodeData,
} from "@/lib/api/generated/types.gen";
import { useServices } from "@/lib/services/ServicesContext";

type AuthApi = {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (body: VerifyCodeData["body"]) => Promise<SignInResult>;
  verifyPassword: (body: SignInWithPasswordData["body"]) => Promise<SignInResult>;
};

/** The routes that need no token. */
export const useAuthApi = (): AuthApi => {
  const client = createApiClient(useServices());
  return {
    requestCode: async (email) => {
      await requestCode({ client, body: { email } });
    },
    verifyCode: async (body) => (await verifyCode({ client, body })).data,
    verifyPassword: async (body) => (await signInWithPassword({ client, body })).data,
  };
};

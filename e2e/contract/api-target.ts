import { createUniqueEmail } from "@e2e/support/accounts";
import { createApiClient } from "@/lib/api/api-client";
import { requestCode, verifyCode } from "@/lib/api/generated/sdk.gen";
import type { Services } from "@/lib/services/services.types";

/** An implementation of the API, with access to the codes that it e-mails. */
export type ApiTarget = Pick<Services, "apiBaseUrl" | "fetch"> & {
  readCode: (email: string) => Promise<string>;
};

export const signIn = async (
  target: ApiTarget,
  { email = createUniqueEmail(), password }: { email?: string; password?: string } = {},
) => {
  const client = createApiClient(target);
  await requestCode({ client, body: { email } });
  const code = await target.readCode(email);
  const { data } = await verifyCode({ client, body: { email, code, password } });
  client.setConfig({ auth: data.token });
  return { client, email, code, user: data.user };
};

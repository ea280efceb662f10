import { expect, test } from "@playwright/test";
import { createApiClient } from "@/lib/api/api-client";
import {
  pullChanges,
  requestCode,
  signInWithPassword,
  signOut,
  verifyCode,
} from "@/lib/api/generated/sdk.gen";
import { type ApiTarget, signIn } from "./api-target";

const password = "burnt sienna";

export const defineAuthContract = (target: ApiTarget): void => {
  test("creates a free account with no profile at the first sign-in", async () => {
    const { user, email } = await signIn(target);

    expect(user).toMatchObject({ email, profile: null, premiumUntil: null, hasPassword: false });
  });

  test("names the field of an invalid address", async () => {
    const request = requestCode({ client: createApiClient(target), body: { email: "mara" } });

    await expect(request).rejects.toMatchObject({
      status: 400,
      message: "email: Invalid email address",
    });
  });

  test("refuses a code that has been used", async () => {
    const { client, email, code } = await signIn(target);

    await expect(verifyCode({ client, body: { email, code } })).rejects.toMatchObject({
      status: 401,
    });
  });

  test("signs in with a password, ignoring the address's case and outer spaces", async () => {
    const { client, email, user } = await signIn(target, { password });

    const { data } = await signInWithPassword({
      client,
      body: { email: ` ${email.toUpperCase()} `, password },
    });

    expect(data.user).toEqual(user);
  });

  test("refuses a wrong password", async () => {
    const { client, email } = await signIn(target, { password });

    const request = signInWithPassword({ client, body: { email, password: "raw umber" } });

    await expect(request).rejects.toMatchObject({ status: 401 });
  });

  test("revokes the other tokens when a password is set", async () => {
    const { client, email } = await signIn(target);

    await signIn(target, { email, password });

    await expect(pullChanges({ client })).rejects.toMatchObject({ status: 401 });
  });

  test("revokes the token at sign-out", async () => {
    const { client } = await signIn(target);

    await signOut({ client });

    await expect(pullChanges({ client })).rejects.toMatchObject({ status: 401 });
  });
};

import type { SignInResult, User } from "@/lib/api/generated/types.gen";
import type { CredentialStore } from "@/lib/services/storage.types";

export type Credentials = {
  token: string;
  user: Pick<User, "id" | "email" | "hasPassword">;
};

export const getCredentials = ({ token, user }: SignInResult): Credentials => ({
  token,
  user: { id: user.id, email: user.email, hasPassword: user.hasPassword },
});

export const loadCredentials = async (store: CredentialStore): Promise<Credentials | null> => {
  const credentialsJson = await store.readCredentials();
  return credentialsJson === null ? null : JSON.parse(credentialsJson);
};

export const saveCredentials = (store: CredentialStore, credentials: Credentials): Promise<void> =>
  store.writeCredentials(JSON.stringify(credentials));

import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Account, eraseAccountData, openAccount } from "@/lib/account/account";
import { type ApiError, isAccountDeletedError } from "@/lib/api/api-error";
import { deleteAccount, signOut as revokeToken, verifyCode } from "@/lib/api/generated/sdk.gen";
import type { SignInResult, User } from "@/lib/api/generated/types.gen";
import { PREMIUM_UNTIL } from "@/lib/billing/entitlement";
import type { Database } from "@/lib/database/local-store";
import { writeDeviceValue } from "@/lib/database/repositories/device-value-repository";
import { restoreProfile } from "@/lib/database/repositories/profile-repository";
import type { Services } from "@/lib/services/services.types";
import { type Credentials, getCredentials, loadCredentials, saveCredentials } from "./credentials";

/** Why the sign-in screen is showing, when the user did not simply sign out. */
type SignOutNotice = { reason: "tokenRejected"; email: string } | { reason: "accountDeleted" };

export type AuthState = {
  restoreStatus: "pending" | "done" | "failed";
  account: Account | null;
  signOutNotice: SignOutNotice | null;
  /** Opens the account of the stored credentials, without the network. */
  restoreAccount: () => Promise<void>;
  signIn: (result: SignInResult) => Promise<void>;
  /** Sets the password with an e-mailed code, and adopts the token that replaces this device's. */
  changePassword: (password: string, code: string) => Promise<void>;
  /** Keeps the account's data on the device. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, signs out, and erases its data from the device. */
  deleteAccount: () => Promise<void>;
};

const storeUser = async (db: Database, user: User): Promise<void> => {
  await writeDeviceValue(db, PREMIUM_UNTIL, user.premiumUntil);
  if (user.profile !== null) {
    await restoreProfile(db, user.profile);
  }
};

export const createAuthStore = (services: Services): StoreApi<AuthState> =>
  createStore<AuthState>((setState, getState) => {
    // A password change or an account deletion revokes the token before its response arrives, so a
    // concurrent request can get its 401 first. The mutex defers the handling of that 401.
    const tokenMutex = new Mutex();

    const getOpenAccount = (): Account => {
      const { account } = getState();
      if (account === null) {
        throw new Error("no account is signed in");
      }
      return account;
    };

    const closeAccount = async (
      account: Account,
      signOutNotice: SignOutNotice | null,
    ): Promise<void> => {
      setState({ account: null, signOutNotice });
      await Promise.all([services.credentialStore.deleteCredentials(), account.close()]);
      await services.notifications.replaceSchedule([]);
    };

    const closeDeletedAccount = async (account: Account): Promise<void> => {
      await closeAccount(account, { reason: "accountDeleted" });
      await eraseAccountData(services, account.user.id);
    };

    const adoptCredentials = async (account: Account, credentials: Credentials): Promise<void> => {
      // Verifying a code creates a new account if another device has deleted this one.
      if (credentials.user.id !== account.user.id) {
        await closeDeletedAccount(account);
        return;
      }
      account.api.setConfig({ auth: credentials.token });
      setState({ account: { ...account, ...credentials } });
      await saveCredentials(services.credentialStore, credentials);
    };

    const handleRejectedToken = async (error: ApiError, token: string): Promise<void> => {
      const { account } = getState();
      if (account?.token !== token) {
        return;
      }
      if (isAccountDeletedError(error)) {
        await closeDeletedAccount(account);
      } else {
        await closeAccount(account, { reason: "tokenRejected", email: account.user.email });
      }
    };

    const openUserAccount = (credentials: Credentials): Promise<Account> =>
      openAccount(services, credentials, (apiError, token) => {
        tokenMutex
          .runExclusive(() => handleRejectedToken(apiError, token))
          .catch((error: unknown) => console.warn("closing the account after a 401 failed", error));
      });

    return {
      restoreStatus: "pending",
      account: null,
      signOutNotice: null,

      restoreAccount: async () => {
        try {
          const credentials = await loadCredentials(services.credentialStore);
          const account = credentials && (await openUserAccount(credentials));
          setState({ restoreStatus: "done", account });
        } catch (error) {
          console.warn("restoring the account failed", error);
          setState({ restoreStatus: "failed" });
        }
      },

      signIn: async (result) => {
        const credentials = getCredentials(result);
        const account = await openUserAccount(credentials);
        try {
          await account.store.write((db) => storeUser(db, result.user), "background");
          await saveCredentials(services.credentialStore, credentials);
        } catch (error) {
          await account.close();
          throw error;
        }
        setState({ account, signOutNotice: null });
      },

      changePassword: (password, code) =>
        tokenMutex.runExclusive(async () => {
          const account = getOpenAccount();
          const body = { email: account.user.email, code, password };
          const { data: result } = await verifyCode({ client: account.api, body });
          // The user can sign out while the request is in flight.
          if (getState().account === account) {
            await adoptCredentials(account, getCredentials(result));
          }
        }),

      signOut: async () => {
        const account = getOpenAccount();
        if (services.connectivity.isOnline()) {
          // Signing out must not wait for a slow or failing server.
          revokeToken({ client: account.api }).catch((error: unknown) => {
            console.warn("revoking the token failed", error);
          });
        }
        await closeAccount(account, null);
      },

      deleteAccount: () =>
        tokenMutex.runExclusive(async () => {
          const account = getOpenAccount();
          await deleteAccount({ client: account.api });
          await closeDeletedAccount(account);
        }),
    };
  });

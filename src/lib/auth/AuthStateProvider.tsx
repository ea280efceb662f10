import { createContext, type ReactElement, type ReactNode, useEffect, useState } from "react";
import { type StoreApi, useStore } from "zustand";
import { useRequiredContext } from "@/lib/react/useRequiredContext";
import { useServices } from "@/lib/services/ServicesContext";
import { type AuthState, createAuthStore } from "./auth-store";

const AuthContext = createContext<StoreApi<AuthState> | null>(null);

export const useAuthState = (): AuthState =>
  useStore(useRequiredContext(AuthContext, "AuthContext"));

export const AuthStateProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const services = useServices();
  const [authStore] = useState(() => createAuthStore(services));

  useEffect(() => {
    void authStore.getState().restoreAccount();
    return () => {
      void authStore.getState().account?.close();
    };
  }, [authStore]);

  return <AuthContext value={authStore}>{children}</AuthContext>;
};

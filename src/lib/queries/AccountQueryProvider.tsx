import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useAccount } from "@/lib/account/AccountContext";
import { useServices } from "@/lib/services/ServicesContext";
import { createQueryClient } from "./query-client";
import { refreshQueriesOnWrite } from "./refresh-on-write";

type AccountQueryProviderProps = { onWriteFailure: () => void; children: ReactNode };

/** Gives the signed-in account its own query cache, so no account sees another's results. */
export const AccountQueryProvider = ({
  onWriteFailure,
  children,
}: AccountQueryProviderProps): ReactElement => {
  const { connectivity } = useServices();
  const { store } = useAccount();
  const [queryClient] = useState(() => createQueryClient(onWriteFailure));

  useEffect(() => refreshQueriesOnWrite(queryClient, store), [queryClient, store]);

  useEffect(() => {
    onlineManager.setOnline(connectivity.isOnline());
    return connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  }, [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      focusManager.setFocused(appState === "active");
    });
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
};

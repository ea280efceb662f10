import { createContext } from "react";
import { useRequiredContext } from "@/lib/react/useRequiredContext";
import type { Account } from "./account";

export const AccountContext = createContext<Account | null>(null);

export const useAccount = (): Account => useRequiredContext(AccountContext, "AccountContext");

import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountContext } from "@/lib/account/AccountContext";
import { useAuthState } from "@/lib/auth/AuthStateProvider";
import { AccountQueryProvider } from "@/lib/queries/AccountQueryProvider";
import { showToast } from "@/shared/ui/toast-host/toast-store";

export const AccountProviders = ({ children }: { children: ReactNode }): ReactElement | null => {
  const { t } = useTranslation();
  const { account } = useAuthState();
  if (account === null) {
    return null;
  }
  return (
    <AccountContext key={account.user.id} value={account}>
      <AccountQueryProvider
        onWriteFailure={() => showToast({ message: t("common.errors.writeFailed") })}
      >
        {children}
      </AccountQueryProvider>
    </AccountContext>
  );
};

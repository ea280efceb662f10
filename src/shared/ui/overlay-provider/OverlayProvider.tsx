import { PortalProvider } from "@gorhom/portal";
import { createContext, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useRequiredContext } from "@/lib/react/useRequiredContext";
import { Button } from "@/shared/ui/button/Button";
import { Dialog } from "@/shared/ui/dialog/Dialog";
import { Text } from "@/shared/ui/text/Text";

type ConfirmationOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Resolves to false when the user cancels or dismisses the dialog. */
type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

type PendingConfirmation = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export const useConfirmation = (): RequestConfirmation =>
  useRequiredContext(ConfirmationContext, "ConfirmationContext");

/** Hosts every Overlay above `children`, and the dialog of `useConfirmation`. */
export const OverlayProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation: RequestConfirmation = (options) =>
    new Promise((resolve) => setPending({ ...options, resolve }));

  const closeDialog = (isConfirmed: boolean): void => {
    pending?.resolve(isConfirmed);
    setPending(null);
  };

  return (
    <ConfirmationContext value={requestConfirmation}>
      <PortalProvider>
        {children}
        {pending && (
          <Dialog title={pending.title} onClose={() => closeDialog(false)}>
            <Text color="textSecondary">{pending.message}</Text>
            <Button
              label={pending.confirmLabel}
              variant={pending.isDestructive ? "danger" : "primary"}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={pending.cancelLabel ?? t("common.cancel")}
              variant="secondary"
              onPress={() => closeDialog(false)}
            />
          </Dialog>
        )}
      </PortalProvider>
    </ConfirmationContext>
  );
};

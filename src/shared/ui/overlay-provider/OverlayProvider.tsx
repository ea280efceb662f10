import { PortalProvider } from "@gorhom/portal";
import { createContext, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRequiredContext } from "@/lib/react/useRequiredContext";
import { Button } from "@/shared/ui/button/Button";
import { Dialog } from "@/shared/ui/dialog/Dialog";
import { useLayerImportance } from "@/shared/ui/overlay/overlay-stack";
import { Text } from "@/shared/ui/text/Text";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import type { ColorScheme } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

export type ConfirmationOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Resolves to false when the user cancels or dismisses the dialog. */
type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

type PendingConfirmation = ConfirmationOptions & {
  colorScheme: ColorScheme;
  resolve: (isConfirmed: boolean) => void;
};

const ConfirmationContext = createContext<((confirmation: PendingConfirmation) => void) | null>(
  null,
);

/** The dialog takes the color scheme of the calling component. */
export const useConfirmation = (): RequestConfirmation => {
  const openDialog = useRequiredContext(ConfirmationContext, "ConfirmationContext");
  const { colorScheme } = useAppTheme();

  return (options) => new Promise((resolve) => openDialog({ ...options, colorScheme, resolve }));
};

/** Hosts every Overlay above `children`, and the dialog of `useConfirmation`. */
export const OverlayProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const importance = useLayerImportance();

  const closeDialog = (isConfirmed: boolean): void => {
    pending?.resolve(isConfirmed);
    setPending(null);
  };

  return (
    <ConfirmationContext value={setPending}>
      {/* aria-modal hides a view's siblings from VoiceOver, and a toast must not be one of them. */}
      <View collapsable={false} style={styles.layer}>
        <PortalProvider>
          {/* A flattened view would move the native screens to a new parent whenever `importance` changes. */}
          <View collapsable={false} importantForAccessibility={importance} style={styles.layer}>
            {children}
          </View>
          {pending && (
            <ColorSchemeContext value={pending.colorScheme}>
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
            </ColorSchemeContext>
          )}
        </PortalProvider>
      </View>
    </ConfirmationContext>
  );
};

const styles = StyleSheet.create({ layer: { flex: 1 } });

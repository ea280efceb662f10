import { router } from "expo-router";
import Eraser from "lucide-react-native/icons/eraser";
import Gem from "lucide-react-native/icons/gem";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/lib/account/AccountContext";
import { getAuthErrorMessage } from "@/lib/auth/auth-error-message";
import { OfflineBanner } from "@/shared/components/offline-banner/OfflineBanner";
import { useDestructiveAction } from "@/shared/hooks/useDestructiveAction";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { Button } from "@/shared/ui/button/Button";
import { FieldError } from "@/shared/ui/field-error/FieldError";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { useDeleteAccountMutation } from "../hooks/useDeleteAccountMutation";

const CONSEQUENCES = [
  { name: "records", icon: Eraser },
  { name: "devices", icon: LogOut },
  { name: "subscription", icon: Gem },
] as const;

export const DeleteAccountScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { email } = useAccount().user;
  const isOnline = useIsOnline();
  const confirmAction = useDestructiveAction();
  const { mutate: deleteAccount, error, isPending } = useDeleteAccountMutation();

  const confirmDeletion = (): Promise<void> =>
    confirmAction({
      title: t("profile.deletion.confirmTitle"),
      message: t("profile.deletion.confirmMessage", { email }),
      confirmLabel: t("profile.deletion.confirm"),
      onConfirm: deleteAccount,
    });

  return (
    <Screen>
      <ScreenHeader title={t("profile.deletion.title")} />
      <ScreenScroll>
        <OfflineBanner message={t("profile.deletion.offlineMessage")} />
        <Text role="heading" variant="title">
          {t("profile.deletion.heading")}
        </Text>
        <ListGroup>
          {CONSEQUENCES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              label={t(`profile.deletion.consequences.${name}.label`)}
              description={t(`profile.deletion.consequences.${name}.description`)}
            />
          ))}
        </ListGroup>
      </ScreenScroll>
      <ScreenFooter>
        {error && <FieldError message={getAuthErrorMessage(error)} />}
        <Button
          label={t("profile.deletion.submit")}
          variant="danger"
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={confirmDeletion}
        />
        <LinkButton
          label={t("profile.deletion.exportFirst")}
          onPress={() => router.navigate("/settings/export")}
        />
      </ScreenFooter>
    </Screen>
  );
};

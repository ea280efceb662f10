import { router } from "expo-router";
import Cloud from "lucide-react-native/icons/cloud";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import Download from "lucide-react-native/icons/download";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/lib/account/AccountContext";
import { useBackupStatus } from "@/lib/sync/useBackupStatus";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { Section } from "@/shared/ui/section/Section";
import { useConfirmSignOut } from "../../hooks/useConfirmSignOut";
import { SubscriptionRow } from "../subscription-row/SubscriptionRow";

export const AccountSection = (): ReactElement => {
  const { t } = useTranslation();
  const { user } = useAccount();
  const backupStatus = useBackupStatus();
  const confirmSignOut = useConfirmSignOut();

  return (
    <Section title={t("profile.sections.account")}>
      <ListGroup>
        <SubscriptionRow />
        <LinkRow
          icon={backupStatus?.state === "backedUp" ? CloudCheck : Cloud}
          label={t("profile.backup")}
          value={backupStatus && t(`backup.states.${backupStatus.state}`)}
          onPress={() => router.navigate("/backup")}
        />
        <LinkRow
          icon={Download}
          label={t("profile.export.title")}
          onPress={() => router.navigate("/settings/export")}
        />
        <LinkRow
          icon={KeyRound}
          label={t("profile.password.title")}
          value={user.hasPassword ? t("profile.password.change") : t("profile.password.unset")}
          onPress={() => router.navigate("/settings/password")}
        />
        <LinkRow
          icon={Info}
          label={t("profile.credits.title")}
          onPress={() => router.navigate("/settings/credits")}
        />
      </ListGroup>
      <ListGroup>
        <LinkRow icon={LogOut} label={t("profile.signOut.label")} onPress={confirmSignOut} />
        <LinkRow
          icon={UserRoundX}
          label={t("profile.deletion.title")}
          isDestructive
          onPress={() => router.navigate("/settings/delete-account")}
        />
      </ListGroup>
    </Section>
  );
};

import Constants from "expo-constants";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/lib/account/AccountContext";
import { useProfile } from "@/lib/settings/user-settings";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { TabHeader } from "@/shared/ui/tab-header/TabHeader";
import { Text } from "@/shared/ui/text/Text";
import { AccountSection } from "../components/account-section/AccountSection";
import { PracticeStats } from "../components/practice-stats/PracticeStats";
import { ProgressLinks } from "../components/progress-links/ProgressLinks";
import { SettingsSection } from "../components/settings-section/SettingsSection";

export const ProfileScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { displayName } = useProfile();

  return (
    <Screen>
      <TabHeader overline={user.email} title={displayName}>
        <IconButton
          icon={Pencil}
          isOutlined
          accessibilityLabel={t("profile.edit.title")}
          onPress={() => router.navigate("/settings/profile")}
        />
      </TabHeader>
      <ScreenScroll>
        <PracticeStats />
        <ProgressLinks />
        <SettingsSection />
        <AccountSection />
        <Text variant="metadata" color="textSecondary" align="center">
          {t("profile.version", { version: Constants.expoConfig?.version ?? "" })}
        </Text>
      </ScreenScroll>
    </Screen>
  );
};

import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { Banner } from "@/shared/ui/banner/Banner";

/** Shows only while offline. `message` says what needs the connection. */
export const OfflineBanner = ({ message }: { message: string }): ReactElement | null => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Banner icon={WifiOff} title={t("common.needsConnection")} message={message} />
  );
};

import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import type { LocalPhoto } from "@/domain/records/photo";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { PIGMENTS } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { SPACING } from "@/theme/layout.constant";

const REASON_ICONS = {
  notDownloaded: CloudOff,
  downloadFailed: CloudAlert,
  notUploaded: CloudUpload,
  unreadable: ImageOff,
};

type PhotoPlaceholderProps = { photo: LocalPhoto; isLoading: boolean; hasCaption: boolean };

const getUnavailableReason = (photo: LocalPhoto, isOnline: boolean): keyof typeof REASON_ICONS => {
  if (photo.filePath !== null) {
    return "unreadable";
  }
  if (photo.uploadState !== "done") {
    return "notUploaded";
  }
  return isOnline ? "downloadFailed" : "notDownloaded";
};

/** A pale landscape wash that fills a photo's frame until, or unless, its file can be shown. */
export const PhotoPlaceholder = ({
  photo,
  isLoading,
  hasCaption,
}: PhotoPlaceholderProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const reason = getUnavailableReason(photo, isOnline);

  return (
    <View style={[styles.placeholder, { backgroundColor: colors.surfaceMuted }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          <Circle cx={76} cy={28} r={8} fill={PIGMENTS.yellow} opacity={0.22} />
          <Path
            d="M0 70C18 56 34 60 52 70S84 72 100 60V100H0Z"
            fill={PIGMENTS.cerulean}
            opacity={0.2}
          />
          <Path
            d="M0 84C24 74 44 88 66 80S90 74 100 78V100H0Z"
            fill={PIGMENTS.green}
            opacity={0.18}
          />
        </Svg>
      </View>
      {!isLoading && <Icon icon={REASON_ICONS[reason]} color="textSecondary" />}
      {!isLoading && hasCaption && (
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
          {t(`backup.unavailablePhoto.${reason}`)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
});

import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

type ViewerHeaderProps = {
  index: number;
  photoCount: number;
  onClose: () => void;
  children: ReactNode;
};

export const ViewerHeader = ({
  index,
  photoCount,
  onClose,
  children,
}: ViewerHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.photoOverlay }}>
      <ScreenHeader
        title={t("photos.position", { number: index + 1, total: photoCount })}
        exitType="close"
        onExit={onClose}
      >
        {children}
      </ScreenHeader>
    </View>
  );
};

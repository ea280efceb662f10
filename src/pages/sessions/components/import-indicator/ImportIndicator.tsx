import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from "react-native";
import type { ImportProgress } from "@/lib/photos/editing/import-status";
import { Text } from "@/shared/ui/text/Text";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

type ImportIndicatorProps = ImportProgress & { isCompact: boolean; style: StyleProp<ViewStyle> };

export const ImportIndicator = ({
  imageNumber,
  imageCount,
  isCompact,
  style,
}: ImportIndicatorProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t("photos.add.progress", { number: imageNumber, count: imageCount });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-live="polite"
      style={[style, { backgroundColor: colors.accentMuted }]}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="metadata" color="accent" align="center" maxFontSizeMultiplier={1.2}>
        {isCompact ? `${imageNumber}/${imageCount}` : label}
      </Text>
    </View>
  );
};

import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Text } from "@/shared/ui/text/Text";
import { MIN_TOUCH_TARGET, SPACING } from "@/theme/layout.constant";

const EXIT_ICONS = { back: ChevronLeft, close: X, minimize: ChevronDown };

type ScreenHeaderProps = {
  title?: string;
  exitType?: keyof typeof EXIT_ICONS;
  onExit?: () => void;
  /** One IconButton at the end of the bar. */
  children?: ReactNode;
};

export const ScreenHeader = ({
  title,
  exitType = "back",
  onExit = navigateBack,
  children,
}: ScreenHeaderProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={EXIT_ICONS[exitType]}
        accessibilityLabel={t(`common.${exitType}`)}
        onPress={onExit}
      />
      {title !== undefined && (
        <Text
          role="heading"
          variant="section"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.action}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: SPACING.xs,
  },
  title: { flexShrink: 1 },
  action: { minWidth: MIN_TOUCH_TARGET },
});

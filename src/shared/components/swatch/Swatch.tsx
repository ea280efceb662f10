import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS } from "@/theme/layout.constant";

export const SWATCH_HEIGHT = 52;

type SwatchProps = { color: string; badgeIcon?: LucideIcon };

export const Swatch = ({ color, badgeIcon }: SwatchProps): ReactElement => {
  const styles = useStyles(createStyles);
  return (
    <View testID="swatch" style={[styles.swatch, { backgroundColor: color }]}>
      {badgeIcon && (
        <View style={styles.badge}>
          <Icon icon={badgeIcon} size={12} color="onPhotoOverlay" />
        </View>
      )}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    swatch: {
      height: SWATCH_HEIGHT,
      alignItems: "flex-end",
      padding: 2,
      // Outlines a colour that matches the background.
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.divider,
      borderRadius: RADIUS.control,
    },
    badge: { padding: 2, borderRadius: RADIUS.image, backgroundColor: colors.photoOverlay },
  });

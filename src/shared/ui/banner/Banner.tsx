import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { LabeledAction } from "@/shared/ui/action.types";
import { Icon } from "@/shared/ui/icon/Icon";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS, SPACING } from "@/theme/layout.constant";

type BannerProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: "accent" | "success" | "warning" | "error";
  action?: LabeledAction;
};

export const Banner = ({
  icon,
  title,
  message,
  tone = "warning",
  action,
}: BannerProps): ReactElement => {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon icon={icon} size={22} color={tone} />
      <View style={styles.content}>
        <Text variant="captionLabel">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
        {action && isLargeText && <LinkButton {...action} style={styles.stackedAction} />}
      </View>
      {action && !isLargeText && <LinkButton {...action} />}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    banner: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceMuted,
    },
    content: { flex: 1 },
    stackedAction: { alignSelf: "flex-start" },
  });

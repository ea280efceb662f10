import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { LabeledAction } from "@/shared/ui/action.types";
import { Banner } from "@/shared/ui/banner/Banner";
import { Button } from "@/shared/ui/button/Button";
import { SPACING } from "@/theme/layout.constant";

type NearbyMessageProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  action: LabeledAction;
};

/** An empty or error state that is short enough for the collapsed Nearby sheet. */
export const NearbyMessage = ({
  icon,
  title,
  message,
  action,
}: NearbyMessageProps): ReactElement => (
  <View style={styles.message}>
    <Banner icon={icon} title={title} message={message} />
    <Button {...action} variant="secondary" size="compact" />
  </View>
);

const styles = StyleSheet.create({ message: { gap: SPACING.md, paddingTop: SPACING.sm } });

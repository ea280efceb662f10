import type { LucideIcon } from "lucide-react-native";
import ExternalLink from "lucide-react-native/icons/external-link";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LabelledAction } from "@/shared/ui/action.types";
import { Button } from "@/shared/ui/button/Button";
import { SPACING } from "@/theme/layout.constant";
import { type NamedLocation, openInMaps } from "../../links/open-in-maps";

type OverviewActionsProps = {
  location: NamedLocation;
  /** Shown beside "Open in Maps". */
  action: LabelledAction & { icon: LucideIcon };
  onStartSession: () => void;
};

export const OverviewActions = ({
  location,
  action,
  onStartSession,
}: OverviewActionsProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View style={styles.actions}>
      <Button {...action} variant="secondary" style={styles.secondaryButton} />
      <Button
        label={t("map.openInMaps")}
        icon={ExternalLink}
        variant="secondary"
        onPress={() => openInMaps(location)}
        style={styles.secondaryButton}
      />
      <Button
        label={t("spots.startSession")}
        icon={Play}
        isIconFilled
        onPress={onStartSession}
        style={styles.startButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  secondaryButton: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: SPACING.xs },
  startButton: { width: "100%" },
});

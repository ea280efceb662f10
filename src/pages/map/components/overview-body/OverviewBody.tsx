import type { LucideIcon } from "lucide-react-native";
import ExternalLink from "lucide-react-native/icons/external-link";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWindowClass } from "@/shared/hooks/useWindowClass";
import type { LabeledAction } from "@/shared/ui/action.types";
import { Button } from "@/shared/ui/button/Button";
import { SPACING } from "@/theme/layout.constant";
import { type NamedLocation, openInMaps } from "../../links/open-in-maps";
import { LightCard } from "../light-card/LightCard";

type OverviewBodyProps = {
  location: NamedLocation;
  /** Shown beside "Open in Maps". */
  action: LabeledAction & { icon: LucideIcon };
  onStartSession: () => void;
};

/** The light at a place or spot, and what the user can do there. */
export const OverviewBody = ({
  location,
  action,
  onStartSession,
}: OverviewBodyProps): ReactElement => {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useWindowClass();
  const mapsAction = {
    label: t("map.openInMaps"),
    icon: ExternalLink,
    onPress: (): void => openInMaps(location),
  };

  return (
    <View style={[styles.body, isShort && styles.shortBody]}>
      <LightCard coordinates={location} />
      <View style={styles.actions}>
        {[action, mapsAction].map(({ label, icon, onPress }) => (
          <Button
            key={label}
            label={label}
            icon={isNarrow ? undefined : icon}
            variant="secondary"
            onPress={onPress}
            style={styles.secondaryButton}
          />
        ))}
        <Button
          label={t("spots.startSession")}
          icon={Play}
          isIconFilled
          onPress={onStartSession}
          style={styles.startButton}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  body: { gap: SPACING.md },
  // A sheet that has to scroll shows the actions first.
  shortBody: { flexDirection: "column-reverse" },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  secondaryButton: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: SPACING.sm },
  startButton: { width: "100%" },
});

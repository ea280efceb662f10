import Compass from "lucide-react-native/icons/compass";
import List from "lucide-react-native/icons/list";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Coordinates } from "@/domain/records/spot";
import { usePosition } from "@/lib/location/usePosition";
import { useWindowClass } from "@/shared/hooks/useWindowClass";
import { Chip } from "@/shared/ui/chip/Chip";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { SPACING } from "@/theme/layout.constant";
import { useLocateUser } from "../../hooks/useLocateUser";

type MapToolbarProps = {
  isNearbyOpen: boolean;
  hasNearbyFailed: boolean;
  onShowList: () => void;
  onToggleNearby: () => void;
  onAddSpot: () => void;
  onLocate: (position: Coordinates) => void;
};

export const MapToolbar = ({
  isNearbyOpen,
  hasNearbyFailed,
  onShowList,
  onToggleNearby,
  onAddSpot,
  onLocate,
}: MapToolbarProps): ReactElement => {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const { status } = usePosition();
  const locateUser = useLocateUser();

  const handleLocate = async (): Promise<void> => {
    const position = await locateUser();
    if (position !== null) {
      onLocate(position);
    }
  };

  const nearbyToggle = (
    <Chip
      role="checkbox"
      label={t(hasNearbyFailed ? "map.nearby.offline" : "map.nearby.toggle")}
      icon={isNarrow ? undefined : Compass}
      isSelected={isNearbyOpen}
      isDisabled={status === "denied"}
      onPress={onToggleNearby}
    />
  );

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.chips}>
          <Chip
            label={t("spots.list.title")}
            icon={isNarrow ? undefined : List}
            onPress={onShowList}
          />
          {!hasNearbyFailed && nearbyToggle}
        </View>
        <IconButton
          icon={Plus}
          accessibilityLabel={t("spots.add")}
          isOutlined
          onPress={onAddSpot}
        />
        <IconButton
          icon={status === "denied" || status === "unavailable" ? LocateOff : LocateFixed}
          accessibilityLabel={t("map.location.center")}
          isOutlined
          onPress={handleLocate}
        />
      </View>
      {/* The failure label does not fit beside the other controls. */}
      {hasNearbyFailed && <View style={styles.toolbar}>{nearbyToggle}</View>}
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", gap: SPACING.sm, pointerEvents: "box-none" },
  chips: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    pointerEvents: "box-none",
  },
});

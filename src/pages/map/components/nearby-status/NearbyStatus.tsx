import range from "lodash/range";
import LocateOff from "lucide-react-native/icons/locate-off";
import SearchX from "lucide-react-native/icons/search-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDistance } from "@/lib/i18n/format-distance";
import { useProfile } from "@/lib/settings/user-settings";
import { useAddSpot } from "@/shared/hooks/useAddSpot";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { SPACING } from "@/theme/layout.constant";
import { buildCamera, STREET_ZOOM } from "../../camera/camera";
import { NEARBY_RADIUS_METERS, type NearbySearch } from "../../hooks/useNearbySearch";
import { NearbyMessage } from "../nearby-message/NearbyMessage";

const SKELETON_ROW_COUNT = 3;
const FAILURE_ICONS = { network: WifiOff, server: TriangleAlert, position: LocateOff };

/** What the Nearby sheet shows while it has no places to list. */
export const NearbyStatus = ({ search }: { search: NearbySearch }): ReactElement | null => {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const addSpot = useAddSpot();
  const { center, places, failure, placeType } = search;

  if (failure !== null) {
    return (
      <NearbyMessage
        icon={FAILURE_ICONS[failure]}
        title={t(`map.nearby.failures.${failure}.title`)}
        message={t(`map.nearby.failures.${failure}.message`)}
        action={{ label: t("common.tryAgain"), onPress: search.retrySearch }}
      />
    );
  }
  if (center === null || places === undefined) {
    return (
      <View style={styles.skeleton}>
        {range(SKELETON_ROW_COUNT).map((rowIndex) => (
          <View key={rowIndex} style={styles.skeletonRow}>
            <Skeleton width={44} height={44} />
            <Skeleton flex={1} />
          </View>
        ))}
      </View>
    );
  }
  if (places.length > 0) {
    return null;
  }
  return (
    <NearbyMessage
      icon={SearchX}
      title={t("map.nearby.empty.title", {
        radius: formatDistance(NEARBY_RADIUS_METERS, unitSystem),
      })}
      message={t(placeType ? "map.nearby.empty.filteredMessage" : "map.nearby.empty.message")}
      action={
        placeType
          ? { label: t("map.nearby.empty.showAll"), onPress: () => search.setPlaceType(undefined) }
          : {
              label: t("map.nearby.empty.addSpot"),
              onPress: () => addSpot(buildCamera(center, STREET_ZOOM)),
            }
      }
    />
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, paddingTop: SPACING.md },
  skeletonRow: { flexDirection: "row", gap: SPACING.md },
});

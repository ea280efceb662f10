import { FlashList } from "@shopify/flash-list";
import { router, useIsFocused } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PLAN_LIMITS } from "@/domain/premium/plan-limits";
import { type SpotSummary, sortSpots } from "@/domain/spots/spot-summary";
import { usePlan } from "@/lib/billing/usePlan";
import { usePosition } from "@/lib/location/usePosition";
import { SpotRow } from "@/shared/components/spot-row/SpotRow";
import {
  START_BUTTON_CLEARANCE,
  StartSessionButton,
} from "@/shared/components/start-session-button/StartSessionButton";
import { useAddSpot } from "@/shared/hooks/useAddSpot";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { Banner } from "@/shared/ui/banner/Banner";
import { Button } from "@/shared/ui/button/Button";
import { Card } from "@/shared/ui/card/Card";
import { Divider } from "@/shared/ui/divider/Divider";
import { EaselIllustration } from "@/shared/ui/easel-illustration/EaselIllustration";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { Icon } from "@/shared/ui/icon/Icon";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { TabHeader } from "@/shared/ui/tab-header/TabHeader";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";

const THUMBNAIL_SIZE = 60;

type SpotListProps = { spots: SpotSummary[]; onShowMap: () => void };

export const SpotList = ({ spots, onShowMap }: SpotListProps): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const plan = usePlan();
  const { position } = usePosition({ isTracking: useIsFocused() });
  const addSpot = useAddSpot();
  const counts = { spotCount: spots.length, limit: PLAN_LIMITS[plan].savedSpots };
  const isWithinFreeLimit = plan === "free" && counts.spotCount <= counts.limit;

  const offlineNotice = (
    <View style={styles.offlineNotice}>
      <Banner
        icon={WifiOff}
        title={t("map.baseMap.offline.title")}
        message={t("map.baseMap.offline.message")}
      />
      <Card style={styles.nearbyNotice}>
        <Icon icon={Compass} size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.nearbyLabel}>
          {t("map.nearby.offline")}
        </Text>
      </Card>
    </View>
  );

  return (
    <>
      <TabHeader
        overline={t(
          isWithinFreeLimit ? "spots.list.savedOfLimit" : "spots.list.savedCount",
          counts,
        )}
        title={t("spots.list.title")}
      >
        {isOnline && (
          <IconButton
            icon={MapIcon}
            accessibilityLabel={t("spots.list.showMap")}
            isOutlined
            onPress={onShowMap}
          />
        )}
        {spots.length > 0 && (
          <IconButton
            icon={Plus}
            accessibilityLabel={t("spots.add")}
            isOutlined
            onPress={addSpot}
          />
        )}
      </TabHeader>
      {spots.length === 0 ? (
        <ScreenScroll contentContainerStyle={styles.content}>
          {!isOnline && offlineNotice}
          <EmptyState
            illustration={<EaselIllustration icon={MapPin} />}
            title={t("spots.list.empty.title")}
            message={t("spots.list.empty.message")}
          >
            <Button label={t("spots.add")} icon={Plus} variant="secondary" onPress={addSpot} />
          </EmptyState>
        </ScreenScroll>
      ) : (
        <FlashList
          data={sortSpots(spots, position)}
          keyExtractor={(spot) => spot.id}
          renderItem={({ item: spot }) => (
            <Touchable onPress={() => router.navigate(`/spots/${spot.id}`)}>
              <SpotRow spot={spot} position={position} thumbnailSize={THUMBNAIL_SIZE} />
            </Touchable>
          )}
          // The default would scroll after the first row when a new position reorders the list.
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={isOnline ? null : offlineNotice}
          contentContainerStyle={styles.content}
        />
      )}
      <StartSessionButton />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: START_BUTTON_CLEARANCE },
  offlineNotice: { gap: SPACING.md, paddingBottom: SPACING.xs },
  nearbyNotice: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    backgroundColor: "transparent",
  },
  nearbyLabel: { flexShrink: 1 },
});

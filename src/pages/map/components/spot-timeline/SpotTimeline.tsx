import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SessionRow } from "@/shared/components/session-row/SessionRow";
import { Divider } from "@/shared/ui/divider/Divider";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { SectionHeader } from "@/shared/ui/section-header/SectionHeader";
import { SketchesIllustration } from "@/shared/ui/sketches-illustration/SketchesIllustration";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";
import type { SpotHistory } from "../../hooks/useSpotHistoryQuery";
import { LightCard } from "../light-card/LightCard";
import { LocationTitle } from "../location-title/LocationTitle";
import { SpotNotes } from "../spot-notes/SpotNotes";
import { SpotStats } from "../spot-stats/SpotStats";
import { ThenAndNow } from "../then-and-now/ThenAndNow";

/** A spot's visits, under its figures, "Then and now" and today's light. */
export const SpotTimeline = ({ spot, visits }: SpotHistory): ReactElement => {
  const { t } = useTranslation();
  const hasVisits = visits.length > 0;

  return (
    <FlashList
      data={visits}
      keyExtractor={({ session }) => session.id}
      renderItem={({ item }) => <SessionRow preview={item} isInTimeline />}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={styles.title}>
            <LocationTitle location={spot} />
            {spot.notes !== "" && <SpotNotes notes={spot.notes} />}
          </View>
          {hasVisits && <SpotStats visits={visits} />}
          {hasVisits && <ThenAndNow spot={spot} visits={visits} />}
          <LightCard coordinates={spot} />
          {hasVisits && <SectionHeader title={t("spots.detail.timeline")} />}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <EmptyState
            illustration={<SketchesIllustration />}
            title={t("spots.detail.noVisits.title")}
            message={t("spots.detail.noVisits.message")}
          />
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
  header: { gap: SPACING.lg },
  title: { gap: SPACING.xs },
  emptyState: { paddingTop: SPACING.xl },
});

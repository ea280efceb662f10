import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { findOutermostVisits, listArtworkVisits } from "@/domain/spots/spot-visits";
import { usePlan } from "@/lib/billing/usePlan";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { SketchesIllustration } from "@/shared/ui/sketches-illustration/SketchesIllustration";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { LockedComparison } from "../components/locked-comparison/LockedComparison";
import { VisitComparison } from "../components/visit-comparison/VisitComparison";
import { type SpotHistory, useSpotHistoryQuery } from "../hooks/useSpotHistoryQuery";

export const CompareVisitsScreen = ({ spotId }: { spotId: string }): ReactElement => {
  const { t } = useTranslation();
  const plan = usePlan();
  const historyQuery = useSpotHistoryQuery(spotId);

  const renderComparison = (history: SpotHistory): ReactElement => {
    const visits = listArtworkVisits(history.visits);
    const pair = findOutermostVisits(visits);
    if (pair === null) {
      return (
        <EmptyState
          illustration={<SketchesIllustration />}
          title={t("spots.comparison.tooFewVisits.title")}
          message={t("spots.comparison.tooFewVisits.message")}
        />
      );
    }
    if (plan === "free") {
      return (
        <ScreenScroll contentContainerStyle={styles.lockedContent}>
          <LockedComparison pair={pair} />
        </ScreenScroll>
      );
    }
    return <VisitComparison visits={visits} initialPair={pair} />;
  };

  const skeleton = (
    <ScreenScroll>
      <Skeleton flex={1} />
      <Skeleton flex={1} />
    </ScreenScroll>
  );

  return (
    <ColorSchemeContext value="dark">
      <Screen>
        <ScreenHeader title={t("spots.comparison.title")} exitType="close" />
        <QueryContent query={historyQuery} skeleton={skeleton}>
          {renderComparison}
        </QueryContent>
      </Screen>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({ lockedContent: { justifyContent: "center" } });

import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { findOutermostVisits, listArtworkVisits } from "@/domain/spots/spot-visits";
import { usePlan } from "@/lib/billing/usePlan";
import { Banner } from "@/shared/ui/banner/Banner";
import { Section } from "@/shared/ui/section/Section";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { SpotHistory } from "../../hooks/useSpotHistoryQuery";
import { formatVisitInterval } from "../../visits/format-visit";
import { ArtworkPair } from "../artwork-pair/ArtworkPair";
import { LockedComparison } from "../locked-comparison/LockedComparison";

export const ThenAndNow = ({ spot, visits }: SpotHistory): ReactElement => {
  const { t } = useTranslation();
  const plan = usePlan();
  const pair = findOutermostVisits(listArtworkVisits(visits));
  const title = t("spots.comparison.title");
  const openComparison = (): void => router.navigate(`/spots/${spot.id}/compare`);

  if (pair === null) {
    return (
      <Section title={title} detail={plan === "free" ? t("common.premium") : undefined}>
        <Banner
          icon={Images}
          tone="accent"
          title={t("spots.comparison.tooFewVisits.title")}
          message={t("spots.comparison.tooFewVisits.message")}
        />
      </Section>
    );
  }
  if (plan === "free") {
    return (
      <Section title={title} detail={formatVisitInterval(pair)}>
        <LockedComparison pair={pair} onUnlock={openComparison} />
      </Section>
    );
  }
  return (
    <Section title={title} action={{ label: t("spots.comparison.open"), onPress: openComparison }}>
      <Touchable onPress={openComparison}>
        <ArtworkPair pair={pair} />
      </Touchable>
    </Section>
  );
};

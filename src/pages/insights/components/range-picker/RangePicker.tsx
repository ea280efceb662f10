import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  INSIGHT_RANGES,
  type InsightRange,
  isRangeLocked,
  RECENT_DAY_COUNT,
} from "@/domain/insights/insight-range";
import { usePlan } from "@/lib/billing/usePlan";
import { usePremiumGate } from "@/shared/hooks/usePremiumGate";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";

type RangePickerProps = { selectedRange: InsightRange; onSelect: (range: InsightRange) => void };

export const RangePicker = ({ selectedRange, onSelect }: RangePickerProps): ReactElement => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const plan = usePlan();
  const { requirePremium } = usePremiumGate();

  const selectRange = async (range: InsightRange): Promise<void> => {
    if (!isRangeLocked(range, plan) || (await requirePremium("insightDays"))) {
      onSelect(range);
    }
  };

  return (
    <ChipGroup isScrollable={!isLargeText}>
      {INSIGHT_RANGES.map((range) => {
        const label = t(`insights.ranges.${range}`, { dayCount: RECENT_DAY_COUNT });
        const isLocked = isRangeLocked(range, plan);
        return (
          <Chip
            key={range}
            role="radio"
            label={label}
            accessibilityLabel={isLocked ? t("insights.lockedRange", { label }) : label}
            icon={isLocked ? Lock : undefined}
            isSelected={range === selectedRange}
            onPress={() => selectRange(range)}
          />
        );
      })}
    </ChipGroup>
  );
};

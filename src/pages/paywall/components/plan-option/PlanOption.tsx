import { monthsInYear } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatPrice } from "@/lib/i18n/format-number";
import type { BillingPlan } from "@/lib/services/billing.types";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";
import { getSelectedStyle, getSurfaceStyle } from "@/theme/surface-style";

// Two cards fit a 320-point screen at the default text size.
const MIN_CARD_WIDTH = 136;

type PlanOptionProps = {
  plan: BillingPlan;
  /** The plan against which the saving is calculated. */
  monthlyPlan: BillingPlan | undefined;
  isSelected: boolean;
  onPress: () => void;
};

export const PlanOption = ({
  plan,
  monthlyPlan,
  isSelected,
  onPress,
}: PlanOptionProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const isYearly = plan.period === "year";
  const pricePerMonth = isYearly ? plan.price / monthsInYear : plan.price;
  const savingPercent = monthlyPlan ? Math.floor(100 * (1 - pricePerMonth / monthlyPlan.price)) : 0;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        { flexBasis: MIN_CARD_WIDTH * fontScale },
        isSelected && styles.selectedCard,
      ]}
    >
      <View style={styles.titleRow}>
        <Text variant="label">{t(`billing.periods.${plan.period}`)}</Text>
        {savingPercent > 0 && (
          <Text variant="metadata" color="accent">
            {t("billing.saving", { percent: savingPercent })}
          </Text>
        )}
      </View>
      <Text variant="heading">{formatPrice(plan.price, plan.currencyCode)}</Text>
      <Text variant="metadata" color="textSecondary">
        {isYearly
          ? t("billing.monthlyPrice", { price: formatPrice(pricePerMonth, plan.currencyCode) })
          : t("billing.cancelAnyTime")}
      </Text>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { ...getSurfaceStyle(colors), flexGrow: 1, maxWidth: "100%", padding: SPACING.md },
    selectedCard: getSelectedStyle(colors),
    titleRow: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
    },
  });

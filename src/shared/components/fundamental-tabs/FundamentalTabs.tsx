import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
// React Native's own ScrollView does not scroll inside a bottom sheet on Android.
import { ScrollView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { FUNDAMENTALS, type Fundamental } from "@/domain/challenges/fundamental";
import { FundamentalArt } from "@/shared/components/fundamental-art/FundamentalArt";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS, SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";

const ART_SIZE = 68;
const BASE_TAB_WIDTH = 80;

type FundamentalTabsProps = {
  selectedFundamental: Fundamental;
  onSelect: (fundamental: Fundamental) => void;
};

export const FundamentalTabs = ({
  selectedFundamental,
  onSelect,
}: FundamentalTabsProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const scrollRef = useRef<ScrollView>(null);
  const { width, fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const tabWidth = BASE_TAB_WIDTH * Math.max(1, fontScale);
  const selectedCenterX = SPACING.md + (FUNDAMENTALS.indexOf(selectedFundamental) + 0.5) * tabWidth;
  const scrollX = Math.max(0, selectedCenterX - width / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: scrollX, animated: false })}
      style={styles.scrollView}
    >
      <View role="tablist" style={styles.tabs}>
        {FUNDAMENTALS.map((fundamental) => {
          const isSelected = fundamental === selectedFundamental;
          return (
            <Touchable
              key={fundamental}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(fundamental)}
              style={[styles.tab, { width: tabWidth }]}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <FundamentalArt fundamental={fundamental} size={ART_SIZE} />
              </View>
              <Text
                variant={isSelected ? "captionLabel" : "caption"}
                color={isSelected ? "accent" : "textPrimary"}
                numberOfLines={1}
                style={styles.label}
              >
                {t(`challenges.fundamentals.${fundamental}.name`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
    tabs: { flexDirection: "row", paddingHorizontal: SPACING.md },
    tab: { alignItems: "center", gap: 2 },
    ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.control, borderColor: "transparent" },
    selectedRing: { borderColor: colors.accent },
    label: { fontSize: 12, lineHeight: 16 },
  });

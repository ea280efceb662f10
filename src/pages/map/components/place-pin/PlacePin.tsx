import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { SpotType } from "@/domain/records/spot";
import { SPOT_TYPE_ICONS } from "@/shared/components/spot-thumbnail/spot-type-icons.constant";
import { Icon } from "@/shared/ui/icon/Icon";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";

export type PlacePinSize = "dot" | "regular" | "selected";

type PlacePinProps = { placeType: SpotType; size: PlacePinSize };

/** The hollow pin of a discovered place. */
export const PlacePin = ({ placeType, size }: PlacePinProps): ReactElement => {
  const styles = useStyles(createStyles);
  const isSelected = size === "selected";

  return (
    <View style={styles.touchTarget}>
      {isSelected && <View style={styles.halo} />}
      <View style={[styles.ring, isSelected && styles.selectedRing, size === "dot" && styles.dot]}>
        {size !== "dot" && (
          <Icon icon={SPOT_TYPE_ICONS[placeType]} size={isSelected ? 26 : 18} color="accent" />
        )}
      </View>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    touchTarget: { padding: 6 },
    halo: {
      position: "absolute",
      inset: 0,
      borderRadius: "50%",
      backgroundColor: colors.accent,
      opacity: 0.25,
    },
    ring: {
      padding: 6,
      borderWidth: 2,
      borderRadius: "50%",
      borderColor: colors.accent,
      backgroundColor: colors.surface,
    },
    selectedRing: { padding: 9 },
    dot: { padding: 4 },
  });

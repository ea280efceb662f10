import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { SpotType } from "@/domain/records/spot";
import { SpotPin } from "../spot-pin/SpotPin";

/** A pin whose tip is at the center of its parent, which shows a map. */
export const CenterPin = ({ spotType }: { spotType: SpotType }): ReactElement => (
  <View style={styles.upperHalf}>
    <SpotPin spot={{ type: spotType, visitCount: 0, coverPhoto: null }} isSelected />
  </View>
);

const styles = StyleSheet.create({
  upperHalf: {
    position: "absolute",
    top: 0,
    width: "100%",
    height: "50%",
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
});

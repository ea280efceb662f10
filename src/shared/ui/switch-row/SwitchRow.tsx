import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { ListRow, type ListRowProps } from "@/shared/ui/list-row/ListRow";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";

const THUMB_TRAVEL = 20;
const THUMB_ANIMATION_MS = 150;

type SwitchRowProps = Pick<ListRowProps, "label" | "icon" | "description"> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export const SwitchRow = ({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement => {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_ANIMATION_MS }) },
    ],
  }));

  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow {...rowProps}>
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      </ListRow>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    track: { width: 48, padding: 2, borderRadius: 14, backgroundColor: colors.outline },
    activeTrack: { backgroundColor: colors.accent },
    thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.surface },
  });

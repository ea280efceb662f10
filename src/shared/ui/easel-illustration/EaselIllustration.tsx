import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { Icon } from "@/shared/ui/icon/Icon";
import { PIGMENTS } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

/** An easel whose canvas shows `icon`. */
export const EaselIllustration = ({ icon }: { icon: LucideIcon }): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <View>
      <Svg width={132} height={132} viewBox="0 0 132 132">
        <Path
          d="M66 4v10M48 92l-16 36M84 92l16 36M66 92v26M10 92h112"
          stroke={PIGMENTS.ochre}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Rect
          x={18}
          y={14}
          width={96}
          height={74}
          fill={colors.surface}
          stroke={colors.outline}
          strokeWidth={1.5}
        />
        <Rect x={25} y={21} width={82} height={60} fill={colors.accentMuted} />
      </Svg>
      <View style={styles.icon}>
        <Icon icon={icon} size={36} color="accent" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ icon: { position: "absolute", left: 48, top: 33 } });

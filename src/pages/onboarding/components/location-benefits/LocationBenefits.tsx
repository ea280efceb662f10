import Compass from "lucide-react-native/icons/compass";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinned from "lucide-react-native/icons/map-pinned";
import Sunset from "lucide-react-native/icons/sunset";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWindowClass } from "@/shared/hooks/useWindowClass";
import { EaselIllustration } from "@/shared/ui/easel-illustration/EaselIllustration";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { SPACING } from "@/theme/layout.constant";

const BENEFITS = [
  { name: "spots", icon: MapPin },
  { name: "nearby", icon: Compass },
  { name: "light", icon: Sunset },
] as const;

export const LocationBenefits = (): ReactElement => {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  return (
    <>
      {!isShort && (
        <View aria-hidden style={styles.illustration}>
          <EaselIllustration icon={MapPinned} />
        </View>
      )}
      <ListGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`onboarding.location.benefits.${name}.label`)}
            description={t(`onboarding.location.benefits.${name}.description`)}
          />
        ))}
      </ListGroup>
    </>
  );
};

const styles = StyleSheet.create({
  illustration: { alignItems: "center", paddingVertical: SPACING.xl },
});

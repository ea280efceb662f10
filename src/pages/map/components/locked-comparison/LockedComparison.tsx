import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { VisitPair } from "@/domain/spots/spot-visits";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { usePremiumGate } from "@/shared/hooks/usePremiumGate";
import { Button } from "@/shared/ui/button/Button";
import { Card } from "@/shared/ui/card/Card";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { type Colors, PIGMENTS } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";

type LockedComparisonProps = {
  pair: VisitPair;
  /** Called after a purchase. */
  onUnlock?: () => void;
};

/** Invites a free user to "Then and now" with a glimpse of their own two pieces. */
export const LockedComparison = ({ pair, onUnlock }: LockedComparisonProps): ReactElement => {
  const { t } = useTranslation();
  const { requirePremium } = usePremiumGate();
  const styles = useStyles(createStyles);

  const unlockComparison = async (): Promise<void> => {
    if (await requirePremium("thenAndNow")) {
      onUnlock?.();
    }
  };

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.artworks}>
        <PhotoImage
          photo={pair.earlier.artwork}
          size="thumbnail"
          style={[styles.print, { transform: [{ rotate: "-5deg" }] }]}
        />
        <PhotoImage
          photo={pair.later.artwork}
          size="thumbnail"
          style={[styles.print, { transform: [{ rotate: "4deg" }] }]}
        />
        <View style={styles.lock}>
          <Icon icon={Lock} size={18} color="onAccent" />
        </View>
      </View>
      <View>
        <Text variant="label" align="center">
          {t("spots.comparison.locked.title")}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t("spots.comparison.locked.message")}
        </Text>
      </View>
      <Button
        label={t("spots.comparison.locked.action")}
        variant="secondary"
        size="compact"
        onPress={unlockComparison}
      />
    </Card>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { gap: SPACING.md, borderColor: colors.accentMuted, backgroundColor: colors.accentMuted },
    artworks: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      paddingVertical: SPACING.xs,
    },
    print: {
      width: 116,
      height: 88,
      borderWidth: 4,
      borderColor: PIGMENTS.white,
      backgroundColor: PIGMENTS.white,
    },
    lock: {
      position: "absolute",
      padding: SPACING.sm,
      borderWidth: 3,
      borderRadius: "50%",
      borderColor: colors.accentMuted,
      backgroundColor: colors.accent,
    },
  });

import { DeveloperPanel } from "@dev/panel/developer-panel/DeveloperPanel";
import type { StandIns } from "@dev/stand-ins";
import { useFonts } from "expo-font";
import type { ReactElement, SyntheticEvent } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS, SPACING } from "@/theme/layout.constant";
import { FONT_ASSETS } from "@/theme/typography.constant";

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PANEL_WIDTH = 450;
const INITIAL_URL = window.location.href;

// The address bar follows the app's route, so that a reload returns to the same screen.
const mirrorAppUrl = ({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void => {
  const appWindow = currentTarget.contentWindow;
  appWindow?.navigation?.addEventListener("currententrychange", () =>
    window.history.replaceState(null, "", appWindow.location.href),
  );
};

/** The iframe gives the app a window of a phone's size, which modals and sheets also fill. */
export const DesktopFrame = ({ standIns }: { standIns: StandIns }): ReactElement => {
  const styles = useStyles(createStyles);
  useFonts(FONT_ASSETS);

  return (
    <View style={styles.page}>
      <View role="main" style={styles.phone}>
        <iframe
          title="Pochade"
          src={INITIAL_URL}
          onLoad={mirrorAppUrl}
          style={{ flex: 1, border: 0 }}
        />
      </View>
      <ScrollView
        role="complementary"
        aria-label="Developer panel"
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
      >
        <Text variant="metadata" color="textSecondary">
          Developer panel · simulates the phone
        </Text>
        <DeveloperPanel standIns={standIns} />
      </ScrollView>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    page: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: SPACING.xxxl,
      padding: SPACING.lg,
      backgroundColor: colors.surfaceMuted,
    },
    phone: {
      width: PHONE_WIDTH,
      height: "100%",
      maxHeight: PHONE_HEIGHT,
      overflow: "hidden",
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.background,
      boxShadow: `0 0 0 2px ${colors.outline}`,
    },
    panel: { maxWidth: PANEL_WIDTH, maxHeight: "100%" },
    panelContent: { gap: SPACING.lg },
  });

import { secondsInHour } from "date-fns/constants";
import type { ReactElement } from "react";
import { useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";
import type { SessionDraft } from "@/domain/records/session";
import { calculateElapsedSeconds } from "@/domain/sessions/timer";
import { formatElapsedTime } from "@/lib/i18n/format-elapsed-time";
import { Text } from "@/shared/ui/text/Text";
import type { ColorName } from "@/theme/colors.constant";

// Polling faster than once a second keeps a late callback from skipping a displayed second.
const POLL_INTERVAL_MS = 250;

const subscribeToTicks = (listener: () => void): (() => void) => {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
};

type ElapsedTimeProps = { draft: SessionDraft; variant: "timer" | "heading"; color: ColorName };

/** The only component that re-renders as the timer runs. */
export const ElapsedTime = ({ draft, variant, color }: ElapsedTimeProps): ReactElement => {
  const elapsedSeconds = useSyncExternalStore(subscribeToTicks, () =>
    calculateElapsedSeconds(draft, new Date()),
  );
  const isCondensed = variant === "timer" && elapsedSeconds >= secondsInHour;

  return (
    <Text
      role="timer"
      variant={variant}
      color={color}
      numberOfLines={1}
      style={[styles.numerals, isCondensed && styles.condensed]}
    >
      {formatElapsedTime(elapsedSeconds)}
    </Text>
  );
};

const styles = StyleSheet.create({
  numerals: { fontVariant: ["tabular-nums"] },
  // Fits hours on a screen 320 points wide.
  condensed: { fontSize: 62 },
});

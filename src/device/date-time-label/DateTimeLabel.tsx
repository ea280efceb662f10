import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getLocalDate } from "@/domain/time/local-date";
import { formatDate, formatTime } from "@/lib/i18n/format-date";
import type { DateTimePickerProps } from "@/lib/services/native-view.types";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from "@/theme/layout.constant";

type DateTimeLabelProps = Pick<DateTimePickerProps, "mode" | "value">;

export const formatDateTimeLabel = ({ mode, value }: DateTimeLabelProps): string =>
  mode === "date"
    ? formatDate(getLocalDate(value), "dayMonthYear")
    : formatTime(value.toISOString());

/** Matches the closed state of the compact picker on iOS. */
export const DateTimeLabel = (props: DateTimeLabelProps): ReactElement => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.label}>
      <Text>{formatDateTimeLabel(props)}</Text>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    label: {
      minHeight: MIN_TOUCH_TARGET - 2 * SPACING.xs,
      justifyContent: "center",
      marginVertical: SPACING.xs,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceMuted,
    },
  });

import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { SessionMonth, SessionPreview } from "@/domain/sessions/session-preview";
import { SessionRow } from "@/shared/components/session-row/SessionRow";
import { Divider } from "@/shared/ui/divider/Divider";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";
import { MonthHeader } from "../month-header/MonthHeader";

type ListItem =
  | { type: "month"; key: string; month: SessionMonth }
  | { type: "session"; key: string; preview: SessionPreview; hasDivider: boolean };

type SessionMonthListProps = { months: SessionMonth[]; onEndReached: () => void };

const buildListItems = (month: SessionMonth): ListItem[] => [
  { type: "month", key: month.startDate, month },
  ...month.previews.map(
    (preview, index): ListItem => ({
      type: "session",
      key: preview.session.id,
      preview,
      hasDivider: index > 0,
    }),
  ),
];

const renderItem = ({ item }: { item: ListItem }): ReactElement => (
  <View style={CONTENT_COLUMN}>
    {item.type === "month" ? (
      <MonthHeader month={item.month} />
    ) : (
      <>
        {item.hasDivider && <Divider />}
        <SessionRow preview={item.preview} />
      </>
    )}
  </View>
);

export const SessionMonthList = ({ months, onEndReached }: SessionMonthListProps): ReactElement => {
  const insets = useSafeAreaInsets();

  return (
    <FlashList
      data={months.flatMap(buildListItems)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // The default would hold a row in place and hide new results above the top of the list.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
};

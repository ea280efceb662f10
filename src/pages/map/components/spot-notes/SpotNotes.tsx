import truncate from "lodash/truncate";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

const MAX_EXCERPT_LENGTH = 160;

/** Long notes start collapsed, so they do not push the spot's artwork off the screen. */
export const SpotNotes = ({ notes }: { notes: string }): ReactElement => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = truncate(notes, { length: MAX_EXCERPT_LENGTH, separator: " ", omission: "…" });

  return (
    <>
      <Text variant="caption" color="textSecondary" selectable>
        {isExpanded ? notes : excerpt}
      </Text>
      {excerpt !== notes && (
        <LinkButton
          label={t(isExpanded ? "spots.detail.collapseNotes" : "spots.detail.expandNotes")}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  toggle: { alignSelf: "flex-start", marginVertical: -SPACING.sm },
});

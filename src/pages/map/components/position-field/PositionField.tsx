import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import type { Coordinates, SpotType } from "@/domain/records/spot";
import { Card } from "@/shared/ui/card/Card";
import { FieldError } from "@/shared/ui/field-error/FieldError";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { SPACING } from "@/theme/layout.constant";
import { StaticMap } from "../static-map/StaticMap";

type PositionFieldProps = {
  coordinates: Coordinates | null;
  spotType: SpotType;
  /** Says where `coordinates` came from, or why there are none. */
  description: string;
  errorMessage: string | undefined;
  onPress: () => void;
};

export const PositionField = ({
  coordinates,
  spotType,
  description,
  errorMessage,
  onPress,
}: PositionFieldProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <Card style={styles.card}>
        {coordinates && (
          // Screen readers and keyboards use the row below, which has the same action.
          <Pressable testID="map-preview" accessible={false} tabIndex={-1} onPress={onPress}>
            <StaticMap coordinates={coordinates} spotType={spotType} />
          </Pressable>
        )}
        <View style={styles.row}>
          <LinkRow
            icon={MapPin}
            label={t(coordinates ? "spots.editor.movePin" : "spots.editor.placePin")}
            description={description}
            onPress={onPress}
          />
        </View>
      </Card>
      <FieldError message={errorMessage} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  card: { gap: 0, padding: 0, overflow: "hidden" },
  row: { paddingHorizontal: SPACING.md },
});

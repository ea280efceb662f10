import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { Text } from "@/shared/ui/text/Text";

export type Choice<Value> = { value: Value; label: string };

type ChoiceRowProps<Value> = {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export const ChoiceRow = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.row}>
    <Text variant="caption" color="textSecondary" style={styles.label}>
      {label}
    </Text>
    <View style={styles.choices}>
      <ChipGroup>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ChipGroup>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  label: { width: 96 },
  choices: { flex: 1 },
});

import range from "lodash/range";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";
import { getSurfaceStyle } from "@/theme/surface-style";

export const CODE_LENGTH = 6;

/** Digits that overflow `previousCode` start a new code, so a rejected one need not be deleted. */
const parseCode = (text: string, previousCode: string): string => {
  const digits = text.replace(/\D/g, "");
  const startIndex = digits.length > CODE_LENGTH ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
};

type CodeInputProps = { code: string; onChange: (code: string) => void; isInvalid: boolean };

/** One transparent input lies over the boxes, so paste and the system's code autofill work. */
export const CodeInput = ({ code, onChange, isInvalid }: CodeInputProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {range(CODE_LENGTH).map((position) => (
          <View
            key={position}
            style={[
              styles.box,
              position === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title">{code[position]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("auth.code.label")}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChange(parseCode(text, code))}
        style={styles.input}
      />
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    boxes: { flexDirection: "row", gap: SPACING.sm },
    box: {
      ...getSurfaceStyle(colors),
      borderColor: colors.outline,
      flex: 1,
      height: 64,
      alignItems: "center",
      justifyContent: "center",
    },
    activeBox: { borderColor: colors.accent, borderWidth: 2 },
    invalidBox: { borderColor: colors.error },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent" },
  });

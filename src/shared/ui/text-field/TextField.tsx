import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { FieldError } from "@/shared/ui/field-error/FieldError";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";
import { getSurfaceStyle } from "@/theme/surface-style";
import { TEXT_STYLES } from "@/theme/typography.constant";

export type TextFieldProps = Omit<TextInputProps, "style" | "onFocus"> & {
  ref?: Ref<TextInput>;
  label: string;
  /** Screen readers still get the label. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  icon?: LucideIcon;
  /** A control inside the field's end, such as a clear button. */
  trailing?: ReactNode;
};

export const TextField = ({
  label,
  isLabelHidden = false,
  errorMessage,
  icon,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const { colors, colorScheme } = useAppTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="captionLabel">{label}</Text>}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          errorMessage !== undefined && styles.invalidBox,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      ...getSurfaceStyle(colors),
      borderColor: colors.outline,
      flexDirection: "row",
      alignItems: "center",
    },
    focusedBox: { borderColor: colors.accent },
    invalidBox: { borderColor: colors.error },
    icon: { paddingLeft: SPACING.md },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 49,
      padding: SPACING.md,
      fontFamily: TEXT_STYLES.body.fontFamily,
      fontSize: TEXT_STYLES.body.fontSize,
      color: colors.textPrimary,
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    multilineInput: { minHeight: 120, textAlignVertical: "top" },
  });

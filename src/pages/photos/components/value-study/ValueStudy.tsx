import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { VALUE_MODES, type ValueMode } from "@/domain/photos/value-matrices";
import type { LocalPhoto } from "@/domain/records/photo";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";
import { FittedFrame } from "../fitted-frame/FittedFrame";
import { ValueImage } from "../value-image/ValueImage";
import { ValueModeOption } from "../value-mode-option/ValueModeOption";

export const ValueStudy = ({ photo }: { photo: LocalPhoto }): ReactElement => {
  const { t } = useTranslation();
  const [mode, setMode] = useState<ValueMode>("grayscale");
  const [isComparing, setIsComparing] = useState(false);
  const isPortrait = photo.height > photo.width;

  return (
    <>
      <View style={[styles.images, isPortrait && styles.sideBySide]}>
        <FittedFrame contentSize={photo}>
          {(size) => <ValueImage photo={photo} mode={mode} size={size} />}
        </FittedFrame>
        {isComparing && (
          <FittedFrame contentSize={photo}>
            {(size) => (
              <PhotoImage
                photo={photo}
                size="full"
                accessibilityLabel={t("photos.values.colorImage")}
                style={size}
              />
            )}
          </FittedFrame>
        )}
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.hint}
      >
        {t(`photos.values.modes.${mode}.hint`)}
      </Text>
      <ScreenFooter>
        <View role="radiogroup" style={styles.modes}>
          {VALUE_MODES.map((option) => (
            <ValueModeOption
              key={option}
              mode={option}
              isSelected={option === mode}
              onSelect={() => setMode(option)}
            />
          ))}
        </View>
        <SwitchRow
          label={t("photos.values.compare")}
          isOn={isComparing}
          onChange={setIsComparing}
        />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  images: { flex: 1, gap: SPACING.xs },
  sideBySide: { flexDirection: "row" },
  hint: { padding: SPACING.md },
  modes: { flexDirection: "row", gap: SPACING.sm },
});

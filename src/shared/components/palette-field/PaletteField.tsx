import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { selectCoverPhoto } from "@/domain/photos/cover-photo";
import { useSessionPhotosQuery } from "@/lib/photos/photo-queries";
import { PalettePicker } from "@/shared/components/palette-picker/PalettePicker";
import { PaletteSlots } from "@/shared/components/palette-slots/PaletteSlots";
import { useSuggestPalette } from "@/shared/hooks/useSuggestPalette";
import { Section } from "@/shared/ui/section/Section";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";

type PaletteFieldProps = {
  sessionId: string;
  palette: string[];
  onChange: (palette: string[]) => void;
};

/** The Palette section of the session form. */
export const PaletteField = ({ sessionId, palette, onChange }: PaletteFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { data: photos = [] } = useSessionPhotosQuery(sessionId);
  const { suggestPalette } = useSuggestPalette(palette, onChange);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const cover = selectCoverPhoto(photos);

  const openPicker = (): void => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  return (
    <Section
      title={t("palette.title")}
      action={cover && { label: t("palette.suggest"), onPress: () => suggestPalette(cover) }}
    >
      <PaletteSlots palette={palette} onChange={onChange} onAdd={openPicker} />
      {isPickerOpen && (
        <ColorSchemeContext value="dark">
          <PalettePicker
            photos={photos}
            initialPalette={palette}
            onConfirm={onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        </ColorSchemeContext>
      )}
    </Section>
  );
};

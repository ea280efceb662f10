import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { selectCoverPhoto } from "@/domain/photos/cover-photo";
import { useSessionPhotosQuery } from "@/lib/photos/photo-queries";
import { PaletteSlots } from "@/shared/components/palette-slots/PaletteSlots";
import { useSuggestPalette } from "@/shared/hooks/useSuggestPalette";
import { openPalettePicker } from "@/shared/navigation/palette-request";
import { Section } from "@/shared/ui/section/Section";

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
  const cover = selectCoverPhoto(photos);

  return (
    <Section
      title={t("palette.title")}
      action={cover && { label: t("palette.suggest"), onPress: () => suggestPalette(cover) }}
    >
      <PaletteSlots
        palette={palette}
        onChange={onChange}
        onAdd={() => openPalettePicker({ sessionId, initialPalette: palette, onConfirm: onChange })}
      />
    </Section>
  );
};

import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { fillPalette } from "@/domain/palette/fill-palette";
import type { LocalPhoto } from "@/domain/records/photo";
import { MAX_SWATCH_COUNT } from "@/domain/records/session";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { getPhotoErrorMessage } from "@/lib/photos/photo-error-message";
import { readOverviewBitmap } from "@/lib/photos/read-pixels";
import { usePhotoFileLoader } from "@/lib/photos/usePhotoFileLoader";
import { useServices } from "@/lib/services/ServicesContext";
import { showToast } from "@/shared/ui/toast-host/toast-store";

type PaletteSuggestion = { suggestPalette: (photo: LocalPhoto) => void; isSuggesting: boolean };

/** Fills the free slots of `palette` from a photo, keeping the swatches that are already there. */
export const useSuggestPalette = (
  palette: string[],
  onChange: (palette: string[]) => void,
): PaletteSuggestion => {
  const { t } = useTranslation();
  const { images } = useServices();
  const loadPhotoFile = usePhotoFileLoader();
  const { mutate, isPending } = useMutation({
    mutationFn: async (photo: LocalPhoto) =>
      readOverviewBitmap(images, await loadPhotoFile(photo, "thumbnail")),
    onSuccess: (bitmap) => {
      const filledPalette = fillPalette(palette, bitmap);
      if (filledPalette.length > palette.length) {
        playHaptic("selection");
        onChange(filledPalette);
      } else {
        const isFull = palette.length >= MAX_SWATCH_COUNT;
        showToast({ message: isFull ? t("palette.full") : t("palette.nothingToSuggest") });
      }
    },
    onError: (error) => showToast({ message: getPhotoErrorMessage(error) }),
  });
  return { suggestPalette: mutate, isSuggesting: isPending };
};

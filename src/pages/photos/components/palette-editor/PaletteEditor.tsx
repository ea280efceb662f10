import { useNavigation } from "expo-router";
import isEqual from "lodash/isEqual";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSessionPhotosQuery } from "@/lib/photos/photo-queries";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import type { PaletteRequest } from "@/shared/navigation/palette-request";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { PalettePicker } from "../palette-picker/PalettePicker";
import { PhotoSkeleton } from "../photo-skeleton/PhotoSkeleton";

export const PaletteEditor = ({
  sessionId,
  initialPalette,
  onConfirm,
}: PaletteRequest): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSessionPhotosQuery(sessionId);
  const [palette, setPalette] = useState(initialPalette);
  const { releaseGuard } = useDiscardGuard(!isEqual(palette, initialPalette));

  const confirmPalette = (): void => {
    onConfirm(palette);
    releaseGuard();
    // After the first press of a double tap this screen is gone, and the form must stay open.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <>
      <ScreenHeader title={t("palette.pick")} exitType="close">
        <IconButton icon={Check} accessibilityLabel={t("common.done")} onPress={confirmPalette} />
      </ScreenHeader>
      <QueryContent query={query} skeleton={<PhotoSkeleton />}>
        {(photos) => <PalettePicker photos={photos} palette={palette} setPalette={setPalette} />}
      </QueryContent>
    </>
  );
};

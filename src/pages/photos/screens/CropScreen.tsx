import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getPhotoErrorMessage } from "@/lib/photos/photo-error-message";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { ErrorState } from "@/shared/ui/error-state/ErrorState";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { CropEditor } from "../components/crop-editor/CropEditor";
import { PhotoSkeleton } from "../components/photo-skeleton/PhotoSkeleton";
import { useCropSourceQuery } from "../hooks/useCropSourceQuery";

export const CropScreen = ({ photoId }: { photoId: string }): ReactElement => {
  const { t } = useTranslation();
  const query = useCropSourceQuery(photoId);

  return (
    <ColorSchemeContext value="dark">
      <Screen>
        <ScreenHeader title={t("photos.crop.title")} exitType="close" />
        {query.isError ? (
          <ErrorState message={getPhotoErrorMessage(query.error)} onRetry={query.refetch} />
        ) : (
          <QueryContent query={query} skeleton={<PhotoSkeleton />}>
            {(source) => <CropEditor source={source} />}
          </QueryContent>
        )}
      </Screen>
    </ColorSchemeContext>
  );
};

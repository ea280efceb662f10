import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePhotoQuery } from "@/lib/photos/photo-queries";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { PhotoSkeleton } from "../components/photo-skeleton/PhotoSkeleton";
import { ValueStudy } from "../components/value-study/ValueStudy";

export const ValuesScreen = ({ photoId }: { photoId: string }): ReactElement => {
  const { t } = useTranslation();
  const query = usePhotoQuery(photoId);

  return (
    <ColorSchemeContext value="dark">
      <Screen>
        <ScreenHeader title={t("photos.values.title")} exitType="close" />
        <QueryContent query={query} skeleton={<PhotoSkeleton />}>
          {(photo) => <ValueStudy photo={photo} />}
        </QueryContent>
      </Screen>
    </ColorSchemeContext>
  );
};

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getMinutesIntoSession } from "@/domain/photos/photo-timing";
import { PLAN_LIMITS } from "@/domain/premium/plan-limits";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Timestamp } from "@/domain/records/synced-record";
import { usePlan } from "@/lib/billing/usePlan";
import { useSessionPhotosQuery } from "@/lib/photos/photo-queries";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { UploadStatus } from "@/shared/components/upload-status/UploadStatus";
import { Section } from "@/shared/ui/section/Section";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";
import type { PhotosAddedHandler } from "../../hooks/useAddPhotos";
import { useIsSessionSaved } from "../../hooks/useIsSessionSaved";
import { AddPhotoButton } from "../add-photo-button/AddPhotoButton";
import { ImportFailures } from "../import-failures/ImportFailures";
import { SortablePhotos } from "../sortable-photos/SortablePhotos";

const TILE_ASPECT_RATIOS = { timer: 4 / 5, form: 1 };
const EMPTY_HEIGHT = 114;

type PhotoGridProps = {
  sessionId: string;
  startedAt: Timestamp;
  variant: "timer" | "form";
  onPhotosAdded?: PhotosAddedHandler;
};

/** The Photos section of a session or a draft. Each change is written at once. */
export const PhotoGrid = ({
  sessionId,
  startedAt,
  variant,
  onPhotosAdded,
}: PhotoGridProps): ReactElement => {
  const { t } = useTranslation();
  const query = useSessionPhotosQuery(sessionId);
  // A draft's photos are not uploaded, so they have no state to show.
  const isSaved = useIsSessionSaved(sessionId);
  const maxCount = PLAN_LIMITS[usePlan()].photosPerSession;
  const photoCount = query.data?.length ?? 0;
  const countLabel =
    photoCount > maxCount
      ? t("photos.grid.count", { total: photoCount })
      : t("photos.position", { number: photoCount, total: maxCount });

  const getLabel = ({ takenAt, photoType }: LocalPhoto): string => {
    const minutes = getMinutesIntoSession(takenAt, startedAt);
    return variant === "timer" && photoType === "progress" && minutes !== null
      ? t("photos.grid.takenAt", { minutes })
      : t(`photos.types.${photoType}`);
  };

  const emptyState = (
    <>
      <AddPhotoButton
        sessionId={sessionId}
        photoCount={0}
        onPhotosAdded={onPhotosAdded}
        style={styles.wideAddButton}
      />
      <Text variant="footnote" color="textSecondary">
        {t(`photos.grid.emptyHints.${variant}`)}
      </Text>
    </>
  );

  const renderPhotos = (photos: LocalPhoto[]): ReactElement => (
    <>
      <SortablePhotos
        sessionId={sessionId}
        photos={photos}
        aspectRatio={TILE_ASPECT_RATIOS[variant]}
        hasStars={variant === "form"}
        getLabel={getLabel}
        onPhotosAdded={onPhotosAdded}
      />
      <View style={styles.footer}>
        <Text variant="footnote" color="textSecondary">
          {t("photos.grid.hint", { count: photos.length })}
        </Text>
        {isSaved && <UploadStatus photos={photos} />}
      </View>
    </>
  );

  return (
    <Section title={t("photos.grid.title")} detail={query.data && countLabel}>
      <ImportFailures sessionId={sessionId} />
      <QueryContent query={query} skeleton={<Skeleton height={EMPTY_HEIGHT} />}>
        {(photos) => (photos.length === 0 ? emptyState : renderPhotos(photos))}
      </QueryContent>
    </Section>
  );
};

const styles = StyleSheet.create({
  wideAddButton: { height: EMPTY_HEIGHT },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
});

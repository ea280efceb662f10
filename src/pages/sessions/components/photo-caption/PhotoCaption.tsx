import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type LocalPhoto, PHOTO_TYPES } from "@/domain/records/photo";
import { updatePhoto } from "@/lib/database/repositories/photo-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { UploadStatus } from "@/shared/components/upload-status/UploadStatus";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { SPACING } from "@/theme/layout.constant";
import { useIsSessionSaved } from "../../hooks/useIsSessionSaved";

/** A photo's editable type and, once its session is saved, its upload state. */
export const PhotoCaption = ({ photo }: { photo: LocalPhoto }): ReactElement => {
  const { t } = useTranslation();
  const isSessionSaved = useIsSessionSaved(photo.sessionId);
  const { mutate: setPhotoType } = useLocalMutation(
    (db, { id, photoType }: Pick<LocalPhoto, "id" | "photoType">) =>
      updatePhoto(db, id, { photoType }),
  );

  return (
    <View style={styles.caption}>
      <ChipGroup>
        {PHOTO_TYPES.map((photoType) => (
          <Chip
            key={photoType}
            role="radio"
            label={t(`photos.types.${photoType}`)}
            isSelected={photoType === photo.photoType}
            onPress={() => setPhotoType({ id: photo.id, photoType })}
          />
        ))}
      </ChipGroup>
      {isSessionSaved && <UploadStatus photos={[photo]} />}
    </View>
  );
};

const styles = StyleSheet.create({ caption: { gap: SPACING.md } });

import { useTranslation } from "react-i18next";
import type { Photo } from "@/domain/records/photo";
import { setPhotoStarred, updatePhoto } from "@/lib/database/repositories/photo-repository";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { hideToast, showToast } from "@/shared/ui/toast-host/toast-store";

/** Unstarring offers an undo, which returns the piece to its position in the portfolio. */
export const useToggleStar = ({
  id,
  inPortfolio,
}: Pick<Photo, "id" | "inPortfolio">): (() => void) => {
  const { t } = useTranslation();
  const { mutate: setStarred } = useLocalMutation(
    (db, change: { photoId: string; isStarred: boolean }) =>
      setPhotoStarred(db, change.photoId, change.isStarred),
  );
  const { mutate: restoreStar } = useLocalMutation((db, photoId: string) =>
    updatePhoto(db, photoId, { inPortfolio: true }),
  );

  return () => {
    playHaptic("selection");
    setStarred({ photoId: id, isStarred: !inPortfolio });
    if (inPortfolio) {
      showToast({
        message: t("photos.star.removed"),
        action: { label: t("common.undo"), onPress: () => restoreStar(id) },
      });
    } else {
      hideToast();
    }
  };
};

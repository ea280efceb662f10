import { useState } from "react";
import { selectCoverPhoto } from "@/domain/photos/cover-photo";
import type { LocalPhoto } from "@/domain/records/photo";

type SelectedPhoto = {
  /** Undefined when `photos` is empty. */
  photo: LocalPhoto | undefined;
  index: number;
  selectIndex: (index: number) => void;
};

/** Starts on the cover. It keeps an index, not an id, so a cropped photo stays selected. */
export const useSelectedPhoto = (photos: LocalPhoto[]): SelectedPhoto => {
  const [selectedIndex, selectIndex] = useState<number | null>(null);
  const selectedPhoto = selectedIndex === null ? undefined : photos[selectedIndex];
  const photo = selectedPhoto ?? selectCoverPhoto(photos);
  return { photo, index: photos.findIndex(({ id }) => id === photo?.id), selectIndex };
};

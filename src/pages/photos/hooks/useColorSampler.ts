import { useMutation, useQuery } from "@tanstack/react-query";
import { type Bitmap, getPixelColor } from "@/domain/palette/bitmap";
import type { Point } from "@/domain/photos/image-geometry";
import type { LocalPhoto } from "@/domain/records/photo";
import { getPhotoErrorMessage } from "@/lib/photos/photo-error-message";
import { readColorAt, readOverviewBitmap } from "@/lib/photos/read-pixels";
import { usePhotoFileLoader } from "@/lib/photos/usePhotoFileLoader";
import { useServices } from "@/lib/services/ServicesContext";
import { showToast } from "@/shared/ui/toast-host/toast-store";

/** Both functions take a normalized point. */
type ColorSampler = {
  /** An instant, coarse reading for use during a drag; undefined until the photo is decoded. */
  getPreviewColor: (point: Point) => string | undefined;
  /** Reads the full-size file when it is on this device, and passes the colour to `onPick`. */
  pickColor: (point: Point) => void;
};

export const useColorSampler = (
  photo: LocalPhoto,
  onPick: (color: string) => void,
): ColorSampler => {
  const { images } = useServices();
  const loadPhotoFile = usePhotoFileLoader();

  const loadOverview = async (): Promise<Bitmap> =>
    readOverviewBitmap(images, await loadPhotoFile(photo, "thumbnail"));

  const { data: overview } = useQuery({
    queryKey: ["photoOverview", photo.id],
    queryFn: loadOverview,
    staleTime: Number.POSITIVE_INFINITY,
  });

  const { mutate: pickColor } = useMutation({
    mutationFn: async (point: Point) =>
      photo.filePath === null
        ? getPixelColor(overview ?? (await loadOverview()), point)
        : readColorAt(images, { ...photo, uri: await loadPhotoFile(photo, "full") }, point),
    onSuccess: (color) => onPick(color),
    onError: (error) => showToast({ message: getPhotoErrorMessage(error) }),
  });

  return { getPreviewColor: (point) => overview && getPixelColor(overview, point), pickColor };
};

import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { LocalPhoto } from "@/domain/records/photo";
import { useAccount } from "@/lib/account/AccountContext";
import { findPhoto } from "@/lib/database/repositories/photo-repository";
import { usePhotoFileLoader } from "@/lib/photos/usePhotoFileLoader";

export type CropSource = { photo: LocalPhoto; uri: string };

/**
 * Loads a photo with its full-size file, so that a thumbnail is never cropped. It is read once:
 * saving deletes the photo, and the closing screen must not turn into "not found".
 */
export const useCropSourceQuery = (photoId: string): UseQueryResult<CropSource | null> => {
  const { store } = useAccount();
  const loadPhotoFile = usePhotoFileLoader();
  return useQuery({
    queryKey: ["cropSource", photoId],
    queryFn: async () => {
      const photo = await store.read((db) => findPhoto(db, photoId));
      return photo && { photo, uri: await loadPhotoFile(photo, "full") };
    },
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
};

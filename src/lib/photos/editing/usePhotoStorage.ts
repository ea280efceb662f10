import { useAccount } from "@/lib/account/AccountContext";
import { useServices } from "@/lib/services/ServicesContext";
import type { PhotoStorage } from "./photo-storage";

export const usePhotoStorage = (): PhotoStorage => {
  const { user, store } = useAccount();
  const { files, images } = useServices();
  return { userId: user.id, store, files, images };
};

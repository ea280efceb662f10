import { useMutation } from "@tanstack/react-query";
import { useAccount } from "@/lib/account/AccountContext";
import type { LocalMutation } from "@/lib/queries/local-mutation";

/** Takes photo ids. */
export const useRetryUploads = (): LocalMutation<string[]> => {
  const { uploadQueue } = useAccount();
  return useMutation({
    mutationFn: (photoIds) => uploadQueue.retryUploads(photoIds),
    meta: { isLocalWrite: true },
  });
};

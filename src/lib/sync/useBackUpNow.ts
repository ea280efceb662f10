import { useMutation } from "@tanstack/react-query";
import { useAccount } from "@/lib/account/AccountContext";
import type { LocalMutation } from "@/lib/queries/local-mutation";
import type { UnsyncedCounts } from "./unsynced-records";

/**
 * Pushes, pulls and uploads, then returns the counts of what the server still lacks. Being offline
 * or a server error shows in those counts; only a failed local write is an error.
 */
export const useBackUpNow = (): LocalMutation<void, UnsyncedCounts> => {
  const { backUpNow } = useAccount();
  return useMutation({ mutationFn: backUpNow, meta: { isLocalWrite: true } });
};

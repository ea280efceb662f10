import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useAccount } from "@/lib/account/AccountContext";
import { exportAccount } from "@/lib/api/generated/sdk.gen";
import type { AccountExport } from "@/lib/api/generated/types.gen";

export type ExportResult = { accountExport: AccountExport; missingCount: number };

/** The server builds the export, so pending work is backed up first. */
export const useExportMutation = (): UseMutationResult<ExportResult, Error, void> => {
  const account = useAccount();
  return useMutation({
    mutationFn: async () => {
      const { unsyncedCount } = await account.backUpNow();
      const { data: accountExport } = await exportAccount({ client: account.api });
      return { accountExport, missingCount: unsyncedCount };
    },
  });
};

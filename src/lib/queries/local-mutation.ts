import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useAccount } from "@/lib/account/AccountContext";
import type { Database } from "@/lib/database/local-store";

export type LocalMutation<Variables, Result = void> = UseMutationResult<Result, Error, Variables>;

/** Runs `write` in one transaction. Affected queries refresh, and a failure shows a toast. */
export const useLocalMutation = <Variables = void, Result = void>(
  write: (db: Database, variables: Variables) => Promise<Result>,
): LocalMutation<Variables, Result> => {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (variables) => store.write((db) => write(db, variables)),
    meta: { isLocalWrite: true },
  });
};

import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useAuthState } from "@/lib/auth/AuthStateProvider";

export const useDeleteAccountMutation = (): UseMutationResult<void, Error, void> => {
  const { deleteAccount } = useAuthState();
  return useMutation({ mutationFn: deleteAccount });
};

import {
  type ConfirmationOptions,
  useConfirmation,
} from "@/shared/ui/overlay-provider/OverlayProvider";

type DestructiveAction = Omit<ConfirmationOptions, "isDestructive"> & {
  onConfirm: () => void | Promise<void>;
};

/** The returned function opens a confirmation dialog, and calls `onConfirm` if the user agrees. */
export const useDestructiveAction = (): ((action: DestructiveAction) => Promise<void>) => {
  const requestConfirmation = useConfirmation();

  return async ({ onConfirm, ...options }) => {
    if (await requestConfirmation({ ...options, isDestructive: true })) {
      await onConfirm();
    }
  };
};

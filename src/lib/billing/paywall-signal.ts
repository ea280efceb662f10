// A route cannot return a value, so the paywall signals the action that it blocked through here.
let resumeBlockedAction: (() => void) | null = null;

/** Only the latest caller resumes, so a double tap runs its action once. */
export const waitForPaywallClose = (): Promise<void> =>
  new Promise((resolve) => {
    resumeBlockedAction = resolve;
  });

export const signalPaywallClose = (): void => {
  resumeBlockedAction?.();
  resumeBlockedAction = null;
};

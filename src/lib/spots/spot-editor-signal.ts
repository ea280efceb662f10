// A route cannot return a value, so the editor hands its result to its opener through here.
let resolveResult: ((spotId: string | null) => void) | null = null;

/** Resolves to the id of the created or merged spot, or to null when the editor is cancelled. */
export const waitForSpotEditor = (): Promise<string | null> =>
  new Promise((resolve) => {
    resolveResult = resolve;
  });

export const signalSpotEditorClose = (spotId: string | null): void => {
  resolveResult?.(spotId);
  resolveResult = null;
};

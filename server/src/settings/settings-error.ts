/** A missing, invalid or unusable environment variable. The message names the variable. */
export class SettingsError extends Error {}

/** Prints a `SettingsError` without a stack trace and exits. Rethrows any other error. */
export const exitOnSettingsError = (error: unknown): never => {
  if (!(error instanceof SettingsError)) {
    throw error;
  }
  console.error(error.message);
  return process.exit(1);
};

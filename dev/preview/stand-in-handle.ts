import type { StandIns } from "@dev/stand-ins";

declare global {
  // biome-ignore lint/style/useConsistentTypeDefinitions: only an interface can be augmented.
  interface Window {
    /** Sets the stand-ins from a browser test or the console while the app runs. */
    standIns: StandIns;
    /** When an init script defines it, it is called on each load before the app starts. */
    configureStandIns?: (standIns: StandIns) => void;
  }
}

export const exposeStandIns = (standIns: StandIns): void => {
  window.standIns = standIns;
  window.configureStandIns?.(standIns);
};

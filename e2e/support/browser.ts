import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import which from "which";

export const getLaunchOptions = (): LaunchOptions => ({
  executablePath: which.sync(process.env.CHROMIUM_PATH || "chromium"),
  // The map needs WebGL, which a machine without a GPU renders in software.
  args: ["--enable-unsafe-swiftshader"],
});

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/Lisbon",
} satisfies BrowserContextOptions;

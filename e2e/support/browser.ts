import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import which from "which";

const findChromium = (): string => {
  const command = process.env.CHROMIUM_PATH || "chromium";
  const executablePath = which.sync(command, { nothrow: true });
  if (executablePath === null) {
    throw new Error(`Cannot find "${command}". Install Chromium, or set CHROMIUM_PATH.`);
  }
  return executablePath;
};

export const getLaunchOptions = (extraArguments: string[] = []): LaunchOptions => ({
  executablePath: findChromium(),
  // The map needs WebGL, which a machine without a GPU renders in software.
  args: ["--enable-unsafe-swiftshader", ...extraArguments],
});

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/Lisbon",
} satisfies BrowserContextOptions;

import { existsSync } from "node:fs";
import { defineConfig } from "@playwright/test";
import { API_BASE_URL, API_PORT, PREVIEW_URL } from "./e2e/support/addresses";
import { getLaunchOptions, PHONE_CONTEXT } from "./e2e/support/browser";

if (existsSync(".env")) {
  process.loadEnvFile();
}

export default defineConfig({
  testDir: "e2e",
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    ...PHONE_CONTEXT,
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 60_000,
  },
  webServer: [
    {
      command: "npm run --silent start:e2e --prefix server",
      env: { PORT: API_PORT },
      url: `${API_BASE_URL}/health`,
      timeout: 300_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
    },
    {
      command: "tsx e2e/support/serve-preview.ts",
      url: PREVIEW_URL,
      timeout: 1_800_000,
    },
  ],
});

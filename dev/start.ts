import { existsSync } from "node:fs";
import { parseArgs } from "node:util";
import { type Command, type ConcurrentlyCommandInput, concurrently } from "concurrently";
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from "./demo/demo-accounts";
import { seedAccount } from "./demo/seed-account";
import { waitForApi } from "./wait-for-api";

const DEFAULT_API_PORT = "3000";
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const runningCommands: Command[] = [];

const stopCommands = (): void => {
  for (const command of runningCommands) {
    command.kill();
  }
};

/** When any started command ends, the others are stopped and this process exits after the last. */
const startCommands = (inputs: ConcurrentlyCommandInput[]): void => {
  const { commands, result } = concurrently(inputs, {
    raw: true,
    killOthersOn: ["success", "failure"],
  });
  runningCommands.push(...commands);
  void result
    .catch(() => {
      process.exitCode = 1;
    })
    .finally(() => {
      stopCommands();
      if (runningCommands.every((command) => command.state !== "started")) {
        process.exit();
      }
    });
};

const printGuide = (): void => {
  const logins = DEMO_ACCOUNTS.map(
    ({ email, isPremium }) => `${email} (${isPremium ? "premium" : "free"})`,
  );
  console.log(`
Pochade is running. Ctrl-C stops it.
  Browser preview    http://localhost:${PREVIEW_PORT}
  Metro for a phone  http://localhost:${METRO_PORT}
  Demo logins        ${logins.join(", ")}
  Demo password      ${DEMO_PASSWORD}
E-mailed codes are printed here.
`);
};

const startDevelopment = async (): Promise<void> => {
  const { values: flags } = parseArgs({ options: { "fake-api": { type: "boolean" } } });
  if (!flags["fake-api"] && !existsSync("server/node_modules")) {
    throw new Error("server/node_modules is missing: run `npm ci --prefix server`");
  }
  if (existsSync(".env")) {
    process.loadEnvFile();
  }
  const apiPort = process.env.PORT || DEFAULT_API_PORT;
  const apiBaseUrl = `http://localhost:${apiPort}`;

  startCommands([
    flags["fake-api"] ? "tsx dev/fake-api/main.ts" : "npm run --silent start:dev --prefix server",
  ]);
  await waitForApi(apiBaseUrl);
  for (const account of DEMO_ACCOUNTS) {
    await seedAccount(apiBaseUrl, account);
  }

  const env = { EXPO_UNSTABLE_HEADLESS: "1", EXPO_PUBLIC_API_URL: apiBaseUrl };
  startCommands([
    {
      command: `expo start dev/phone --dev-client --scheme pochade --port ${METRO_PORT}`,
      env,
    },
    {
      command: `expo start dev/preview --port ${PREVIEW_PORT}`,
      env,
    },
  ]);
  printGuide();
};

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
  stopCommands();
});

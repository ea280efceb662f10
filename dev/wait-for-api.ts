import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 120_000;

const isHealthy = (apiBaseUrl: string): Promise<boolean> =>
  fetch(`${apiBaseUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );

export const waitForApi = async (apiBaseUrl: string): Promise<void> => {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(apiBaseUrl))) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${apiBaseUrl}/health did not answer within ${START_TIMEOUT_MS} ms`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
};

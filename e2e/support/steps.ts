import type { Page } from "@playwright/test";

const JPEG_PATH = "dev/demo/art/harbour-oil.jpg";
const SESSION_DURATION_MS = 25 * 60 * 1000;

export const clickButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole("button", { name, exact: true }).click();

/** Saves a session titled "Low tide" from Home. The page's clock must be installed. */
export const recordSessionWithPhoto = async (page: Page): Promise<void> => {
  await clickButton(page, "Start session");
  await clickButton(page, "Add photo");
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, /Choose from library/);
  await (await fileChooser).setFiles(JPEG_PATH);
  await page.getByText("1 of 3").last().waitFor();
  await page.clock.setSystemTime(Date.now() + SESSION_DURATION_MS);
  await clickButton(page, "End session");
  await page.getByLabel("Title").fill("Low tide");
  await clickButton(page, "Save session");
  await page.getByText("Session saved").waitFor();
  await clickButton(page, "Done");
};

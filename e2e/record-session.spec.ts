import { readLatestCode } from "@dev/inbox";
import { expect, type Page, test } from "@playwright/test";
import { createUniqueEmail } from "./support/accounts";
import { API_BASE_URL } from "./support/addresses";
import { clickButton, recordSessionWithPhoto } from "./support/steps";

const JPEG_WIDTH_PX = 1280;

const signInWithCode = async (page: Page, email: string) => {
  await page.goto("/");
  await page.getByLabel("E-mail").fill(email);
  await clickButton(page, "Send me a code");
  const codeField = page.getByLabel("6-digit code");
  await codeField.waitFor();
  await codeField.fill(await readLatestCode(API_BASE_URL, email));
};

const completeOnboarding = async (page: Page) => {
  await page.getByLabel("Your name").fill("Inês");
  await clickButton(page, "Continue");
  await page.getByRole("checkbox", { name: "Oil" }).click();
  await clickButton(page, "Continue");
  await page.getByRole("radio", { name: /3 sessions a week/ }).click();
  await clickButton(page, "Continue");
  await clickButton(page, "Not now");
  await page.getByText("No sessions yet – start your first one").waitFor();
};

const openSession = (page: Page) => clickButton(page, /^Low tide/);

const expectFullSizePhoto = (page: Page) =>
  expect(
    page.getByRole("button", { name: "Open photo 1 of 1" }).locator("img").last(),
  ).toHaveJSProperty("naturalWidth", JPEG_WIDTH_PX);

test.beforeEach(({ page }) => page.clock.install());

test("a session and its photo, saved offline, reach a second device", async ({ page, browser }) => {
  const email = createUniqueEmail();
  await signInWithCode(page, email);
  await completeOnboarding(page);

  await page.evaluate(() => window.standIns.connectivity.setOnline(false));
  await recordSessionWithPhoto(page);
  await openSession(page);
  await expect(page.getByText("Waiting to back up")).toBeVisible();

  await page.evaluate(() => window.standIns.connectivity.setOnline(true));
  await expect(page.getByText("Backed up", { exact: true })).toBeVisible();

  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  await signInWithCode(secondPage, email);
  await openSession(secondPage);
  await expectFullSizePhoto(secondPage);
  await secondContext.close();
});

test("the sign-in and a photo that is not backed up survive a reload", async ({ page }) => {
  await signInWithCode(page, createUniqueEmail());
  await completeOnboarding(page);
  await page.evaluate(() => window.standIns.connectivity.setOnline(false));
  await recordSessionWithPhoto(page);

  await page.reload();

  await openSession(page);
  await expectFullSizePhoto(page);
});

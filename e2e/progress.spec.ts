import { FREE_DEMO_ACCOUNT, PREMIUM_DEMO_ACCOUNT } from "@dev/demo/demo-accounts";
import { expect, test } from "@playwright/test";
import { seedAccountCopy, signInWithPassword } from "./support/accounts";

test("a goal leads to a running challenge", async ({ page }) => {
  await signInWithPassword(page, await seedAccountCopy(FREE_DEMO_ACCOUNT));
  await page.getByRole("button", { name: "Edit goals" }).click();
  await page.getByRole("button", { name: "Add a goal" }).click();
  await page.getByRole("radio", { name: "Challenges a month" }).click();
  await page.getByRole("button", { name: "Save goal" }).click();

  await page.getByRole("button", { name: "Pick a challenge" }).click();
  await page.getByRole("tab", { name: "Line" }).click();
  await page.getByRole("button", { name: "Start: Blind contour" }).click();

  await expect(page.getByRole("button", { name: "End session" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Blind contour/ })).toBeVisible();
});

test("a theme in a restored account's insights opens its sessions", async ({ page }) => {
  await signInWithPassword(page, await seedAccountCopy(PREMIUM_DEMO_ACCOUNT));
  await page.getByRole("button", { name: "Insights" }).click();

  await page.getByRole("button", { name: /^boats, \d+ sessions/ }).click();

  await expect(page.getByRole("button", { name: "Theme: boats" })).toBeVisible();
});

import { FREE_DEMO_ACCOUNT } from "@dev/demo/demo-accounts";
import { expect, test } from "@playwright/test";
import { seedAccountCopy, signInWithPassword } from "./support/accounts";

test("a nearby place is saved as a spot and hosts a session", async ({ page }) => {
  await signInWithPassword(page, await seedAccountCopy(FREE_DEMO_ACCOUNT));
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByRole("checkbox", { name: "Nearby" }).click();
  await page.getByRole("radio", { name: "Viewpoints" }).click();
  await page.getByRole("button", { name: /Santa Catarina.*min walk/ }).click();
  await expect(page.getByRole("heading", { name: "Light today" })).toBeVisible();

  await page.getByRole("button", { name: "Save this place" }).click();
  await expect(page.getByText("Saved to your spots")).toBeVisible();
  await page.getByRole("button", { name: "Start a session here" }).click();

  await expect(page.getByRole("button", { name: /^Spot: .*Santa Catarina/ })).toBeVisible();
});

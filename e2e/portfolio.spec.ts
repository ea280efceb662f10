import { PREMIUM_DEMO_ACCOUNT } from "@dev/demo/demo-accounts";
import { expect, type Locator, type Page, test } from "@playwright/test";
import { extractText } from "unpdf";
import { seedAccountCopy, signInWithPassword } from "./support/accounts";

const locatePieces = (page: Page): Locator =>
  page.getByRole("button", { name: /^.+, \d+ \w+( \d{4})?, \w+$/ });

test.beforeEach(async ({ page }) => {
  await signInWithPassword(page, await seedAccountCopy(PREMIUM_DEMO_ACCOUNT));
  await page.getByRole("tab", { name: "Portfolio" }).click();
  await expect(page.getByText("13 pieces")).toBeVisible();
});

test("keeps a dragged piece in its new position after a reload", async ({ page }) => {
  const firstPiece = locatePieces(page).first();
  await firstPiece.hover();
  const restingWidth = (await firstPiece.boundingBox())?.width ?? 0;
  const push = page.waitForRequest(
    (request) => request.postData()?.includes("portfolioOrder") ?? false,
  );

  await page.mouse.down();
  await expect
    .poll(async () => (await firstPiece.boundingBox())?.width)
    .toBeGreaterThan(restingWidth * 1.05);
  await page.mouse.move(310, 210, { steps: 20 });
  await page.mouse.up();
  await push;
  await page.reload();

  await expect(locatePieces(page)).toContainText(["Cypress road", "Low tide", "Blue jug"]);
});

test("prints a cover and one page for each piece, with titles as typed", async ({
  page,
  context,
}, testInfo) => {
  const title = '<b>Café & "sea"</b>';
  await locatePieces(page).first().click();
  await page.getByRole("button", { name: "Details" }).click();
  await page.getByLabel("Title").fill(title);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await page.goto("/portfolio/pdf");

  await page.getByRole("button", { name: "Share PDF" }).click();
  const html = await page.locator("#pdf-document").getAttribute("srcdoc");
  const printPage = await context.newPage();
  await printPage.setContent(html ?? "");
  const pdf = await printPage.pdf({
    preferCSSPageSize: true,
    path: testInfo.outputPath("portfolio.pdf"),
  });

  const { totalPages, text: pageTexts } = await extractText(new Uint8Array(pdf));
  expect(totalPages).toBe(14);
  expect(pageTexts[1]).toContain(title);
});

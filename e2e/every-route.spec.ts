import { AxeBuilder } from "@axe-core/playwright";
import { PREMIUM_DEMO_ACCOUNT } from "@dev/demo/demo-accounts";
import { expect, type Page, test } from "@playwright/test";
import { seedAccountCopy, signInWithPassword } from "./support/accounts";
import { buildDemoPath, listRoutePatterns } from "./support/routes";

const findSeriousViolations = async (page: Page): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

/** Returns the console errors and the serious axe-core findings of `path`, light and dark. */
const auditRoute = async (page: Page, path: string): Promise<string[]> => {
  const problems: string[] = [];
  page.removeAllListeners("console").removeAllListeners("pageerror");
  page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
  page.on("pageerror", (error) => problems.push(error.message));

  await page.goto(path, { waitUntil: "networkidle" });
  await page.getByRole("button").first().waitFor();
  await expect(page.getByTestId("skeleton")).toHaveCount(0);
  await expect(page.getByText("Nothing here", { exact: true })).toBeHidden();

  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    problems.push(...(await findSeriousViolations(page)));
  }
  return problems;
};

for (const routePattern of listRoutePatterns("(auth)")) {
  test(`${routePattern} has no console error and no serious axe finding`, async ({ page }) => {
    expect(await auditRoute(page, `${routePattern}?email=mara@example.com`)).toEqual([]);
  });
}

test.describe("signed in", () => {
  let page: Page;

  test.beforeAll(async ({ browser }) => {
    page = await (await browser.newContext()).newPage();
    await signInWithPassword(page, await seedAccountCopy(PREMIUM_DEMO_ACCOUNT));
    // /timer and /drafts/past each need a draft.
    await page.getByRole("button", { name: "Start session" }).click();
    await page.getByRole("button", { name: "End session" }).waitFor();
    await page.goto("/sessions");
    await page.getByRole("button", { name: "Log a past session" }).first().click();
    await page.getByRole("button", { name: "Save session" }).waitFor();
  });

  test.afterAll(() => page.context().close());

  for (const routePattern of listRoutePatterns("(app)")) {
    test(`${routePattern} has no console error and no serious axe finding`, async () => {
      expect(await auditRoute(page, buildDemoPath(routePattern))).toEqual([]);
    });
  }
});

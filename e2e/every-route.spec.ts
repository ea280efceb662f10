import { AxeBuilder } from "@axe-core/playwright";
import { PREMIUM_DEMO_ACCOUNT } from "@dev/demo/demo-accounts";
import { expect, type Page, test } from "@playwright/test";
import { seedAccountCopy, signInWithPassword } from "./support/accounts";
import { buildDemoPath, listRoutePatterns } from "./support/routes";

// These routes show state that another screen creates, so they are opened through its buttons.
const BUTTON_NAMES_FROM_HOME: Record<string, string[]> = {
  "/timer": ["Start session"],
  "/drafts/past": ["See all", "Log a past session"],
  "/palette": ["See all", "Log a past session", "Pick colours"],
};

const openRoute = async (page: Page, path: string): Promise<void> => {
  const buttonNames = BUTTON_NAMES_FROM_HOME[path] ?? [];
  await page.goto(buttonNames.length > 0 ? "/" : path, { waitUntil: "networkidle" });
  for (const name of buttonNames) {
    await page.getByRole("button", { name }).first().click();
  }
  await page.waitForURL((url) => url.pathname === path.split("?")[0]);
  await page.getByRole("button").first().waitFor();
  await expect(page.getByTestId("skeleton")).toHaveCount(0);
  await expect(page.getByText("Nothing here", { exact: true })).toBeHidden();
};

// The browser reports a scheme change at its next frame, and React has rendered it by the next idle period.
const waitForRender = (page: Page): Promise<unknown> =>
  page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 5000 })),
      ),
  );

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

  await openRoute(page, path);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForRender(page);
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
    await page.getByText("Recent sessions").waitFor();
  });

  test.afterAll(() => page.context().close());

  for (const routePattern of listRoutePatterns("(app)").sort()) {
    test(`${routePattern} has no console error and no serious axe finding`, async () => {
      expect(await auditRoute(page, buildDemoPath(routePattern))).toEqual([]);
    });
  }
});

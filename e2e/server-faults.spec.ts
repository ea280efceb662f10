import { DEMO_PASSWORD, FREE_DEMO_ACCOUNT } from "@dev/demo/demo-accounts";
import { seedAccount } from "@dev/demo/seed-account";
import { test as baseTest, expect, type Page, type Route } from "@playwright/test";
import sortBy from "lodash/sortBy";
import { pullChanges } from "@/lib/api/generated/sdk.gen";
import { createSignedInClient, createUniqueEmail, signInWithPassword } from "./support/accounts";
import { getLaunchOptions } from "./support/browser";
import { FaultHarness } from "./support/FaultHarness";
import { clickButton, recordSessionWithPhoto } from "./support/steps";

const SERVER_FAILURE_TITLE = "Pochade's server is not answering";

/** The server acknowledges "Masts" before each fault, and "Low tide" is saved during it. */
const ACCOUNT = { ...FREE_DEMO_ACCOUNT, sessions: FREE_DEMO_ACCOUNT.sessions.slice(0, 1) };
const EXPECTED_BACKUP = [
  { title: "Low tide", photos: [["full.jpg", "thumbnail.jpg"]] },
  { title: "Masts", photos: [["full.jpg", "thumbnail.jpg"]] },
];

const test = baseTest.extend<{ signedInEmail: string }, { harness: FaultHarness }>({
  harness: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const harness = new FaultHarness();
      await provideFixture(harness);
      await harness.stop();
    },
    { scope: "worker" },
  ],
  context: async ({ context, harness }, provideFixture) => {
    await harness.startServer();
    await harness.redirectRequests(context);
    await provideFixture(context);
  },
  signedInEmail: async ({ page, harness }, provideFixture) => {
    const email = createUniqueEmail();
    await harness.createAccount(email, DEMO_PASSWORD);
    await seedAccount(harness.serverUrl, { ...ACCOUNT, email });
    await page.clock.install();
    await signInWithPassword(page, email);
    await page.getByRole("button", { name: /^Masts/ }).waitFor();
    await provideFixture(email);
  },
});

// The production server sends no CORS headers, because a phone has no same-origin policy.
test.use({ launchOptions: getLaunchOptions(["--disable-web-security"]) });

const openBackupScreen = async (page: Page) => {
  await page.getByRole("tab", { name: "Profile" }).click();
  await clickButton(page, /^Backup/);
};

const expectWaitingState = async (page: Page, expectedCause: string | RegExp) => {
  await expect(page.getByText(expectedCause)).toBeVisible();
  await expect(page.getByRole("heading", { name: "Waiting to back up" })).toBeVisible();
};

const expectBackedUpState = async (page: Page) => {
  // The retry delay grows with the outage's duration, so only the test's timeout applies.
  await expect(page.getByRole("heading", { name: "Backed up", exact: true })).toBeVisible({
    timeout: 0,
  });
  await expect(page.getByText("2 of 2 photos backed up")).toBeVisible();
  await expect(page.getByText(SERVER_FAILURE_TITLE)).toBeHidden();
};

/** Lists the server's sessions by title, with each photo's object keys relative to its `storageKey`. */
const readBackup = async (harness: FaultHarness, email: string) => {
  const client = await createSignedInClient(harness.serverUrl, email);
  const { changes } = (await pullChanges({ client })).data;
  const backup = [];
  for (const { id, title } of sortBy(changes.sessions, "title")) {
    const photos = [];
    for (const photo of changes.photos.filter(({ sessionId }) => sessionId === id)) {
      const objectKeys = await harness.listObjectKeys(`${changes.profile?.id}/${photo.id}`);
      photos.push(objectKeys.map((key) => key.replace(`${photo.storageKey}/`, "")));
    }
    backup.push({ title, photos });
  }
  return backup;
};

test.describe("the app explains the fault, then backs up the session once", () => {
  test("when the server is killed during its push", async ({ page, harness, signedInEmail }) => {
    await harness.runCommand("lockPhotosTable");
    await recordSessionWithPhoto(page);
    await harness.runCommand("waitForBlockedWrite");

    await harness.runCommand("killServer");
    await openBackupScreen(page);
    await expectWaitingState(page, SERVER_FAILURE_TITLE);

    await harness.runCommand("unlockPhotosTable");
    await harness.startServer();
    await expectBackedUpState(page);
    expect(await readBackup(harness, signedInEmail)).toEqual(EXPECTED_BACKUP);
  });

  test("when the database connections drop during its push", async ({
    page,
    harness,
    signedInEmail,
  }) => {
    await harness.runCommand("lockPhotosTable");
    await recordSessionWithPhoto(page);
    await harness.runCommand("waitForBlockedWrite");

    // The lock outlives the dropped connections, so no retry succeeds before the message is read.
    await Promise.all([
      page.waitForResponse((response) => response.status() === 500),
      harness.runCommand("dropDatabaseConnections"),
    ]);
    await openBackupScreen(page);
    await expectWaitingState(page, SERVER_FAILURE_TITLE);

    await harness.runCommand("unlockPhotosTable");
    await expectBackedUpState(page);
    expect(await readBackup(harness, signedInEmail)).toEqual(EXPECTED_BACKUP);
  });

  test("when the server is killed during its upload", async ({ page, harness, signedInEmail }) => {
    // The push writes the same table, so the lock is taken while the upload is paused in the browser.
    const pausedUpload = new Promise<Route>((resolve) =>
      page.context().route(/\/photos\?photoId=/, resolve, { times: 1 }),
    );
    await recordSessionWithPhoto(page);
    const uploadRoute = await pausedUpload;
    await harness.runCommand("lockPhotosTable");
    await uploadRoute.fallback();
    await harness.runCommand("waitForBlockedWrite");

    await harness.runCommand("killServer");
    await openBackupScreen(page);
    await expectWaitingState(page, /^The connection dropped\. Next try at \d+:\d\d\.$/);

    await harness.runCommand("unlockPhotosTable");
    await harness.startServer();
    await clickButton(page, "Back up now");
    await expectBackedUpState(page);
    expect(await readBackup(harness, signedInEmail)).toEqual(EXPECTED_BACKUP);
  });

  test("when storage fails during its upload", async ({ page, harness, signedInEmail }) => {
    await harness.runCommand("detachStorage");

    await recordSessionWithPhoto(page);
    await openBackupScreen(page);
    await expectWaitingState(page, /^The server had a problem\. Next try at \d+:\d\d\.$/);

    await harness.runCommand("attachStorage");
    await clickButton(page, "Back up now");
    await expectBackedUpState(page);
    expect(await readBackup(harness, signedInEmail)).toEqual(EXPECTED_BACKUP);
  });
});

test("sign-in explains an SMTP failure, and works when it ends", async ({ page, harness }) => {
  const email = createUniqueEmail();
  await page.goto("/");
  await page.getByLabel("E-mail").fill(email);

  await harness.runCommand("rejectMail");
  await clickButton(page, "Send me a code");
  await expect(page.getByText("Pochade is having trouble just now.")).toBeVisible();

  await harness.runCommand("acceptMail");
  await clickButton(page, "Send me a code");
  const codeField = page.getByLabel("6-digit code");
  await codeField.waitFor();
  await codeField.fill(await harness.getLatestCode(email));
  await expect(page.getByLabel("Your name")).toBeVisible();
});

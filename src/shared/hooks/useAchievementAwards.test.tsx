import { buildDraft, buildPhoto, buildProfile, buildSession } from "@test/builders/records";
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from "@test/render-app";
import { signInWithCode } from "@test/sign-in";
import { createSignedOutDevice, TEST_EMAIL, type TestDevice } from "@test/test-device";
import { act, screen } from "@testing-library/react-native";
import type { EarnedAchievement } from "@/domain/records/earned-achievement";

const EARNED_AT = "2027-01-05T10:00:00.000Z";

const listServerAchievements = ({ api }: TestDevice) =>
  api.getAccount(TEST_EMAIL).getRecords().achievements;

/** Signs in on a new device to an account that holds one session and `achievements`. */
const restoreAccount = async (achievements: EarnedAchievement[]) => {
  const device = createSignedOutDevice();
  const { user } = device.api.createAccount(TEST_EMAIL);
  device.api.getAccount(TEST_EMAIL).pushChanges({
    profile: buildProfile({ id: user.id }),
    sessions: [buildSession()],
    achievements,
  });
  await launchApp(device);
  await signInWithCode(device);
  await screen.findByText("16 / 100 XP");
  await advanceTime(1000);
  return device;
};

it("announces an achievement earned by starring a photo", async () => {
  const session = buildSession();
  await renderApp(`/sessions/${session.id}`, {
    sessions: [session],
    photos: [buildPhoto({ sessionId: session.id })],
  });

  await pressControl("checkbox", "Mark photo as portfolio");

  expect(await screen.findByText("New achievement: A keeper")).toBeOnTheScreen();
});

it("awards an achievement while offline", async () => {
  const draft = buildDraft({ endedAt: "2027-06-12T08:55:00.000Z" });
  const device = await renderApp("/", { drafts: [draft] });
  act(() => device.services.connectivity.setOnline(false));
  await relaunchApp(device, "/drafts/timer");

  await pressButton("Save session");

  expect(await screen.findByText("First mark")).toBeOnTheScreen();
});

it("keeps earnedAt when an account is restored", async () => {
  const device = await restoreAccount([
    { id: "sessions-1", earnedAt: EARNED_AT, updatedAt: EARNED_AT, deleted: false },
  ]);

  expect(listServerAchievements(device)).toMatchObject([{ earnedAt: "2027-01-05T10:00:00.000Z" }]);
});

it("backs up, without announcing it, an achievement that restored sessions earn", async () => {
  const device = await restoreAccount([]);

  expect(listServerAchievements(device)).toMatchObject([{ id: "sessions-1" }]);
  expect(screen.queryByText(/New achievement/)).toBeNull();
});

import { createSyncFixture, flushWorkers } from "@test/sync/sync-fixture";
import { openTestStore } from "@test/test-store";
import { ACHIEVEMENTS } from "@/domain/achievements/achievement-catalogue";
import type { LocalStore } from "@/lib/database/local-store";
import { insertEarnedAchievements, readAchievementRecords } from "./achievement-repository";

const [FIRST_MARK] = ACHIEVEMENTS;

const awardFirstMark = (store: LocalStore) =>
  store.write((db) => insertEarnedAchievements(db, [FIRST_MARK]));

it("does not report an achievement as new twice", async () => {
  const store = await openTestStore();
  await awardFirstMark(store);

  expect(await awardFirstMark(store)).toEqual([]);
});

it("keeps the server's earnedAt when a second device earns the achievement before it pulls", async () => {
  const { launchDevice } = createSyncFixture();
  const phone = await launchDevice();
  const tablet = await launchDevice();
  await awardFirstMark(phone.store);
  await flushWorkers();

  await awardFirstMark(tablet.store);
  await flushWorkers();

  const { earned } = await tablet.store.read(readAchievementRecords);
  expect(earned).toEqual([{ id: "sessions-1", earnedAt: "2027-06-12T09:00:00.000Z" }]);
});

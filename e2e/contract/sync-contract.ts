import { expect, test } from "@playwright/test";
import {
  buildCollection,
  buildGoal,
  buildPhoto,
  buildProfile,
  buildSession,
  buildSpot,
} from "@test/builders/records";
import omit from "lodash/omit";
import times from "lodash/times";
import type { ApiClient } from "@/lib/api/api-client";
import { pullChanges, pushChanges } from "@/lib/api/generated/sdk.gen";
import type { Changes, Spot } from "@/lib/api/generated/types.gen";
import { type ApiTarget, signIn } from "./api-target";

const updatedAt = "2024-05-01T10:00:00.000Z";

const buildChanges = (userId: string): Changes => {
  const session = buildSession({ updatedAt, title: "Maré baixa 🎨", themes: ["boats"] });
  const { id, endedAt } = session;
  return {
    profile: buildProfile({ updatedAt, id: userId }),
    sessions: [session],
    photos: [omit(buildPhoto({ updatedAt }), "filePath", "thumbnailPath", "uploadState")],
    spots: [buildSpot({ updatedAt })],
    goals: [buildGoal({ updatedAt, endsOn: "2027-12-31" })],
    collections: [buildCollection({ updatedAt })],
    completions: [
      { id, updatedAt, deleted: false, sessionId: id, challengeId: "notan", completedAt: endedAt },
    ],
    achievements: [{ id: "first-mark", updatedAt, deleted: false, earnedAt: endedAt }],
  };
};

const pushSpots = async (client: ApiClient, spots: Spot[]) =>
  (await pushChanges({ client, body: { changes: { spots } } })).data;

const pullPage = async (client: ApiClient, since?: number) =>
  (await pullChanges({ client, query: { since } })).data;

export const defineSyncContract = (target: ApiTarget): void => {
  test("returns every type of record as it was pushed", async () => {
    const { client, user } = await signIn(target);
    const changes = buildChanges(user.id);

    await pushChanges({ client, body: { changes } });

    expect((await pullPage(client)).changes).toEqual(changes);
  });

  test("returns only what changed after the cursor, tombstones included", async () => {
    const { client } = await signIn(target);
    const spot = buildSpot({ updatedAt });
    await pushSpots(client, [spot, buildSpot()]);
    const { cursor } = await pullPage(client);
    const tombstone = { ...spot, deleted: true, updatedAt: "2024-05-01T10:00:00.001Z" };

    await pushSpots(client, [tombstone]);

    expect((await pullPage(client, cursor)).changes.spots).toEqual([tombstone]);
  });

  for (const [age, pushedUpdatedAt] of Object.entries({
    "an older": "2024-05-01T09:59:59.999Z",
    "an equally old": updatedAt,
  })) {
    test(`answers ${age} version with the stored one`, async () => {
      const { client } = await signIn(target);
      const spot = buildSpot({ updatedAt });
      await pushSpots(client, [spot]);

      const result = await pushSpots(client, [
        { ...spot, name: "Renamed", updatedAt: pushedUpdatedAt },
      ]);

      expect(result.changes.spots).toEqual([spot]);
    });
  }

  test("answers a version from the future with a clamped one", async () => {
    const { client } = await signIn(target);
    const spot = buildSpot({ updatedAt: "2099-01-01T00:00:00.000Z" });

    const result = await pushSpots(client, [spot]);

    expect(result.changes.spots).toEqual([
      { ...spot, updatedAt: expect.not.stringMatching(/^2099/) },
    ]);
  });

  test("rejects an invalid record and stores the rest of its push", async () => {
    const { client } = await signIn(target);
    const invalidSpot = buildSpot({ updatedAt: "yesterday" });
    const validSpot = buildSpot({ updatedAt });

    const { rejected } = await pushSpots(client, [invalidSpot, validSpot]);

    expect(rejected).toEqual([
      { recordType: "spots", id: invalidSpot.id, reason: "updatedAt: Invalid ISO datetime" },
    ]);
    expect((await pullPage(client)).changes.spots).toEqual([validSpot]);
  });

  test("refuses a push of more than 500 records", async () => {
    const { client } = await signIn(target);

    await expect(
      pushSpots(
        client,
        times(501, () => buildSpot()),
      ),
    ).rejects.toMatchObject({ status: 400 });
  });

  test("returns pages of 1,000 records", async () => {
    const { client } = await signIn(target);
    for (const spotCount of [500, 500, 1]) {
      await pushSpots(
        client,
        times(spotCount, () => buildSpot({ updatedAt })),
      );
    }

    const firstPage = await pullPage(client);
    const lastPage = await pullPage(client, firstPage.cursor);

    expect([firstPage.changes.spots.length, firstPage.hasMore]).toEqual([1000, true]);
    expect([lastPage.changes.spots.length, lastPage.hasMore]).toEqual([1, false]);
  });

  test("returns no record of another user", async () => {
    await pushSpots((await signIn(target)).client, [buildSpot()]);

    const page = await pullPage((await signIn(target)).client);

    expect(page.changes.spots).toEqual([]);
  });
};

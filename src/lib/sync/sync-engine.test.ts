import {
  buildCollection,
  buildDraft,
  buildGoal,
  buildProfile,
  buildSession,
  buildSpot,
} from "@test/builders/records";
import { dropRequest } from "@test/sync/faults";
import type { HeadlessDevice } from "@test/sync/HeadlessDevice";
import { createSyncFixture, flushWorkers } from "@test/sync/sync-fixture";
import { listSessions } from "@test/test-store";
import times from "lodash/times";
import {
  type DeviceValue,
  readDeviceValue,
} from "@/lib/database/repositories/device-value-repository";
import { insertProfile } from "@/lib/database/repositories/profile-repository";
import { insertDraft } from "@/lib/database/repositories/session-draft-repository";
import { insertSession } from "@/lib/database/repositories/session-repository";
import { insertSpot } from "@/lib/database/repositories/spot-repository";
import { achievements } from "@/lib/database/schema/achievements";
import { collections } from "@/lib/database/schema/collections";
import { goals } from "@/lib/database/schema/goals";
import { buildInsertSyncFields } from "@/lib/database/sync-fields";
import { RECORD_TABLES, RECORD_TYPES } from "./record-tables";
import { LAST_BACKUP_AT, PULL_CHECKPOINT } from "./sync-values";

const readValue = <T>(device: HeadlessDevice, deviceValue: DeviceValue<T>) =>
  device.store.read((db) => readDeviceValue(db, deviceValue));

const addOneRecordOfEachType = async (device: HeadlessDevice, userId: string) => {
  const session = await device.addSession({ challengeId: "three-values" });
  await device.addPhoto({ sessionId: session.id });
  await device.store.write(async (db) => {
    const syncFields = buildInsertSyncFields();
    await insertProfile(db, buildProfile({ id: userId }));
    await insertSpot(db, buildSpot());
    await db.insert(goals).values({ ...buildGoal(), ...syncFields });
    await db.insert(collections).values({ ...buildCollection(), ...syncFields });
    await db
      .insert(achievements)
      .values({ id: "first-mark", earnedAt: session.endedAt, ...syncFields });
  });
};

describe("push and pull", () => {
  it.each(RECORD_TYPES)("carries %s to another device", async (recordType) => {
    const { server, launchDevice } = createSyncFixture();
    await addOneRecordOfEachType(await launchDevice(), server.id);
    await flushWorkers();

    const tablet = await launchDevice();

    const rows = await tablet.store.read((db) => db.select().from(RECORD_TABLES[recordType]));
    expect(rows).toMatchObject([{ isPending: false, deleted: false }]);
  });

  it("keeps every field's value and type", async () => {
    const { launchDevice } = createSyncFixture();
    const phone = await launchDevice();
    const session = await phone.addSession({
      title: "null",
      notes: `Maré baixa 🎨\n"quoted" \\ '); drop table sessions; --`,
      themes: ["boats", "água"],
      lat: 38.69161234567891,
      lng: -9,
    });
    await flushWorkers();

    const tablet = await launchDevice();

    expect(await tablet.store.read(listSessions)).toMatchObject([
      { ...session, updatedAt: "2027-06-12T09:00:00.000Z" },
    ]);
  });

  it("sends writes made in quick succession in one push", async () => {
    const phone = await createSyncFixture().launchDevice();

    await phone.addSession();
    await phone.addSession();
    await flushWorkers();

    expect(phone.listRequests("POST /sync")).toHaveLength(1);
  });

  it("pushes more records than one request may hold", async () => {
    const { server, launchDevice } = createSyncFixture();
    const phone = await launchDevice();

    await phone.store.write((db) =>
      Promise.all(
        times(400, () => insertSession(db, buildSession({ challengeId: "three-values" }))),
      ),
    );
    await phone.syncNow();

    expect(server.completions.listRecords()).toHaveLength(400);
  });

  it("pushes work saved offline as soon as the device reconnects", async () => {
    const { server, launchDevice } = createSyncFixture();
    const phone = await launchDevice();
    phone.connectivity.setOnline(false);
    await phone.addSession();
    await flushWorkers();

    phone.connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(server.sessions.listRecords()).toHaveLength(1);
  });

  it("sends nothing for the photo of a session draft", async () => {
    const phone = await createSyncFixture().launchDevice();
    const draft = buildDraft();
    await phone.store.write((db) => insertDraft(db, draft));

    await phone.addPhoto({ sessionId: draft.id });
    await flushWorkers();

    expect(phone.listRequests("POST")).toEqual([]);
  });

  it("uploads a draft's photo once its session is saved", async () => {
    const { server, launchDevice } = createSyncFixture();
    const phone = await launchDevice();
    const draft = buildDraft();
    const photo = await phone.addPhoto({ sessionId: draft.id });
    await flushWorkers();

    await phone.addSession({ id: draft.id });
    await flushWorkers();

    expect([...server.photoFiles.keys()]).toEqual([photo.id]);
  });
});

describe("restore", () => {
  const interruptRestore = async () => {
    const { server, createDevice } = createSyncFixture();
    server.pushChanges({ sessions: times(1500, () => buildSession()) });
    const phone = createDevice();
    phone.interceptNextRequest("GET /sync?since=1000", dropRequest);
    await phone.launchApp();
    await flushWorkers();
    return phone;
  };

  it("is unfinished until the last page has arrived", async () => {
    const phone = await interruptRestore();

    expect(await readValue(phone, PULL_CHECKPOINT)).toEqual({ cursor: 1000, isRestored: false });
  });

  it("resumes after the last page that was applied", async () => {
    const phone = await interruptRestore();

    await phone.syncNow();

    expect(await phone.store.read(listSessions)).toHaveLength(1500);
    expect(phone.listRequests("GET /sync?since=0")).toHaveLength(1);
  });

  it("pulls a page again after failing to write it", async () => {
    const { server, launchDevice } = createSyncFixture();
    const phone = await launchDevice();
    server.pushChanges({ sessions: [buildSession()] });
    phone.databases.isDiskFull = true;
    await phone.syncNow();

    phone.databases.isDiskFull = false;
    await phone.syncNow();

    expect(await phone.store.read(listSessions)).toHaveLength(1);
  });
});

describe("the time of the last backup", () => {
  it.each([
    ["advances when nothing is left to send", false, "2027-06-12T10:00:00.000Z"],
    ["stays while a photo's file is waiting", true, "2027-06-12T09:00:00.000Z"],
  ])("%s", async (_behaviour, hasPhoto, expectedTime) => {
    const phone = await createSyncFixture().launchDevice();
    phone.interceptRequests("POST /photos", dropRequest);
    jest.setSystemTime(new Date("2027-06-12T10:00:00.000Z"));

    await (hasPhoto ? phone.addPhoto() : phone.addSession());
    await phone.syncNow();

    expect(await readValue(phone, LAST_BACKUP_AT)).toBe(expectedTime);
  });
});

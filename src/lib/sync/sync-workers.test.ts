import { buildDraft } from "@test/builders/records";
import { neverRespond, respondWithStatus } from "@test/sync/faults";
import { createSyncFixture, EMAIL, flushWorkers } from "@test/sync/sync-fixture";
import { listSessions } from "@test/test-store";
import { findDraft, insertDraft } from "@/lib/database/repositories/session-draft-repository";
import { updateSession } from "@/lib/database/repositories/session-repository";
import { readUnsyncedRecords } from "./unsynced-records";

describe("a record that the server rejects", () => {
  const pushRejectedSession = async () => {
    const { server, launchDevice } = createSyncFixture();
    const phone = await launchDevice();
    const { id } = await phone.addSession({ title: "Rejected" });
    await phone.addSession({ title: "Accepted" });
    server.rejectionReasons.set(id, "title: is invalid");
    await flushWorkers();
    server.rejectionReasons.clear();
    return { server, phone, id };
  };

  it("does not block the others", async () => {
    const { server } = await pushRejectedSession();

    expect(server.sessions.listRecords()).toMatchObject([{ title: "Accepted" }]);
  });

  it("stays on the device with the server's reason", async () => {
    const { phone, id } = await pushRejectedSession();

    const { rejectedRecords } = await phone.store.read(readUnsyncedRecords);

    expect(rejectedRecords).toEqual([{ recordType: "sessions", id, reason: "title: is invalid" }]);
  });

  it("is not pushed again unchanged", async () => {
    const { phone } = await pushRejectedSession();

    await phone.syncNow();

    expect(phone.listRequests("POST /sync")).toHaveLength(1);
  });

  it("is pushed again after an edit", async () => {
    const { server, phone, id } = await pushRejectedSession();

    await phone.store.write((db) => updateSession(db, id, { title: "Corrected" }));
    await flushWorkers();

    expect(server.sessions.findRecord(id)?.title).toBe("Corrected");
  });

  it("is pushed again by backUpNow", async () => {
    const { server, phone, id } = await pushRejectedSession();

    await phone.workers.backUpNow();

    expect(server.sessions.findRecord(id)?.title).toBe("Rejected");
  });
});

describe("backUpNow", () => {
  it("resolves with nothing missing once records and files are on the server", async () => {
    const phone = await createSyncFixture().launchDevice();
    await phone.addPhoto();

    expect(await phone.workers.backUpNow()).toEqual({ unsyncedCount: 0, failedCount: 0 });
  });

  it("counts a session and its photo once each while offline", async () => {
    const phone = await createSyncFixture().launchDevice();
    phone.connectivity.setOnline(false);
    await phone.addPhoto();

    expect(await phone.workers.backUpNow()).toEqual({ unsyncedCount: 2, failedCount: 0 });
  });

  it("counts a refused file as failed", async () => {
    const phone = await createSyncFixture().launchDevice();
    phone.interceptRequests("POST /photos", respondWithStatus(415));
    await phone.addPhoto();

    expect(await phone.workers.backUpNow()).toEqual({ unsyncedCount: 1, failedCount: 1 });
  });
});

describe("a 401 with unsynced work", () => {
  const receiveUnauthorized = async () => {
    const { api, server, launchDevice } = createSyncFixture();
    const phone = await launchDevice();
    const draft = buildDraft();
    await phone.store.write((db) => insertDraft(db, draft));
    server.tokens.clear();
    await phone.addPhoto();
    await flushWorkers();
    await phone.killApp();
    return { api, server, phone, draft };
  };

  it("asks for a sign-in", async () => {
    const { phone } = await receiveUnauthorized();

    expect(phone.unauthorizedCount).toBe(1);
  });

  it("uploads everything after a sign-in to the same account", async () => {
    const { api, server, phone } = await receiveUnauthorized();

    await phone.launchApp(api.createAccount(EMAIL));
    await flushWorkers();

    expect([server.sessions.listRecords().length, server.photoFiles.size]).toEqual([1, 1]);
  });

  it("leaves a running timer intact", async () => {
    const { api, phone, draft } = await receiveUnauthorized();

    await phone.launchApp(api.createAccount(EMAIL));
    await flushWorkers();

    expect(await phone.store.read((db) => findDraft(db, "timer"))).toEqual(draft);
  });

  it("neither shows nor uploads the work after a sign-in to another account", async () => {
    const { api, phone } = await receiveUnauthorized();

    await phone.launchApp(api.createAccount("theo@example.com"));
    await flushWorkers();

    expect(await phone.store.read(listSessions)).toEqual([]);
    expect(api.getAccount("theo@example.com").getRecords()).toMatchObject({
      sessions: [],
      photos: [],
    });
  });
});

describe("stopWorkers", () => {
  it.each(["POST /sync", "GET /sync", "POST /photos"])(
    "aborts a stalled %s and leaves no timer",
    async (requestPrefix) => {
      const phone = await createSyncFixture().launchDevice();
      phone.interceptRequests(requestPrefix, neverRespond);
      await phone.addPhoto();
      await flushWorkers();

      await phone.workers.stopWorkers();

      expect(jest.getTimerCount()).toBe(0);
    },
  );
});

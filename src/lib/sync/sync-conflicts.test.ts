import type { HeadlessDevice } from "@test/sync/HeadlessDevice";
import { createSyncFixture, flushWorkers, writeAtTime } from "@test/sync/sync-fixture";
import { listSessions } from "@test/test-store";
import { addDays } from "date-fns/addDays";
import { asc } from "drizzle-orm";
import { updatePhoto } from "@/lib/database/repositories/photo-repository";
import { deleteSession, updateSession } from "@/lib/database/repositories/session-repository";
import { photos } from "@/lib/database/schema/photos";

const TEN_MINUTES_MS = 600_000;

/** Two devices that both hold one session. */
const createConflictFixture = async () => {
  const { server, launchDevice } = createSyncFixture();
  const phone = await launchDevice();
  const session = await phone.addSession({ title: "Original" });
  await flushWorkers();
  const tablet = await launchDevice();

  const renameSession = (device: HeadlessDevice, title: string) =>
    device.store.write((db) => updateSession(db, session.id, { title }));

  const syncBothDevices = async () => {
    for (const device of [phone, tablet, phone]) {
      device.connectivity.setOnline(true);
      await device.syncNow();
    }
  };

  return { server, phone, tablet, session, renameSession, syncBothDevices };
};

const listTitles = async (device: HeadlessDevice) =>
  (await device.store.read(listSessions)).map(({ title }) => title);

it("sends next an edit made while the record's push is in flight", async () => {
  const { server, phone, renameSession } = await createConflictFixture();
  phone.interceptNextRequest("POST /sync", async (sendRequest) => {
    await renameSession(phone, "Second edit");
    jest.setSystemTime(Date.now() + 50);
    return sendRequest();
  });

  await renameSession(phone, "First edit");
  await flushWorkers();

  expect(server.sessions.listRecords()).toMatchObject([{ title: "Second edit" }]);
});

it("does not overwrite an edit made while a pull is in flight", async () => {
  const { phone, tablet, renameSession } = await createConflictFixture();
  await renameSession(tablet, "From the tablet");
  await flushWorkers();
  phone.interceptNextRequest("GET /sync", async (sendRequest) => {
    await renameSession(phone, "From the phone");
    return sendRequest();
  });

  await phone.syncNow();

  expect(await listTitles(phone)).toEqual(["From the phone"]);
});

it("keeps the later of two edits, although the earlier one is pushed last", async () => {
  const { phone, tablet, renameSession, syncBothDevices } = await createConflictFixture();
  tablet.connectivity.setOnline(false);
  await renameSession(tablet, "Earlier");
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
  await renameSession(phone, "Later");

  await syncBothDevices();

  expect([await listTitles(phone), await listTitles(tablet)]).toEqual([["Later"], ["Later"]]);
});

it("lets an edit beat one made ten minutes earlier on a clock that says 2099", async () => {
  const { phone, tablet, renameSession, syncBothDevices } = await createConflictFixture();
  await writeAtTime("2099-01-01T00:00:00.000Z", () => renameSession(phone, "From 2099"));
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  await renameSession(tablet, "Later");
  await syncBothDevices();

  expect([await listTitles(phone), await listTitles(tablet)]).toEqual([["Later"], ["Later"]]);
});

it("lets a device whose clock is an hour slow edit a record that it pulled", async () => {
  const { phone, tablet, renameSession, syncBothDevices } = await createConflictFixture();

  await writeAtTime("2027-06-12T08:00:00.000Z", () => renameSession(tablet, "Edited"));
  await syncBothDevices();

  expect([await listTitles(phone), await listTitles(tablet)]).toEqual([["Edited"], ["Edited"]]);
});

it("keeps a session deleted when a device reconnects after 100 days with an unchanged copy", async () => {
  const { phone, tablet, session, syncBothDevices } = await createConflictFixture();
  tablet.connectivity.setOnline(false);
  await phone.store.write((db) => deleteSession(db, session.id));
  await flushWorkers();

  jest.setSystemTime(addDays(new Date(), 100));
  await syncBothDevices();

  expect([await listTitles(phone), await listTitles(tablet)]).toEqual([[], []]);
});

it("keeps both moves when two devices each move a different portfolio piece", async () => {
  const { phone, tablet, syncBothDevices } = await createConflictFixture();
  const addPiece = (artworkTitle: string, portfolioOrder: string) =>
    phone.addPhoto({ inPortfolio: true, artworkTitle, portfolioOrder });
  const harbour = await addPiece("Harbour", "a1");
  await addPiece("Lemons", "a2");
  const poppies = await addPiece("Poppies", "a3");
  await syncBothDevices();
  await flushWorkers();

  await phone.store.write((db) => updatePhoto(db, harbour.id, { portfolioOrder: "a4" }));
  await tablet.store.write((db) => updatePhoto(db, poppies.id, { portfolioOrder: "a0" }));
  await syncBothDevices();

  for (const { store } of [phone, tablet]) {
    const pieces = await store.read((db) =>
      db.select().from(photos).orderBy(asc(photos.portfolioOrder)),
    );
    expect(pieces.map((piece) => piece.artworkTitle)).toEqual(["Poppies", "Lemons", "Harbour"]);
  }
});

import { buildDraft, buildPhoto } from "@test/builders/records";
import type { SeedRecords } from "@test/seed-records";
import { seedRecords } from "@test/seed-records";
import { listSessions, openTestStore } from "@test/test-store";
import { listSessionPhotos } from "./photo-repository";
import {
  deletePastDraftIfBlank,
  discardDraft,
  findDraft,
  saveDraftAsSession,
} from "./session-draft-repository";

const draft = { ...buildDraft({ origin: "past" }), endedAt: "2027-06-12T08:55:00.000Z" };

const openStore = async (records: SeedRecords) => {
  const store = await openTestStore();
  await store.write((db) => seedRecords(db, "user", records));
  return store;
};

it("replaces a draft that is saved twice with one session", async () => {
  const store = await openStore({ drafts: [draft] });

  await store.write((db) => saveDraftAsSession(db, draft));
  await store.write((db) => saveDraftAsSession(db, draft));

  expect(await store.read(listSessions)).toMatchObject([{ id: draft.id, durationMin: 25 }]);
  expect(await store.read((db) => findDraft(db, "past"))).toBeNull();
});

it("discards a draft's photos with it", async () => {
  const store = await openStore({ drafts: [draft], photos: [buildPhoto({ sessionId: draft.id })] });

  await store.write((db) => discardDraft(db, draft.id));

  expect(await store.read((db) => listSessionPhotos(db, [draft.id]))).toEqual([]);
});

it.each<[string, SeedRecords]>([
  ["notes", { drafts: [{ ...draft, notes: "Windy" }] }],
  ["a photo", { drafts: [draft], photos: [buildPhoto({ sessionId: draft.id })] }],
])("does not treat a past draft with %s as blank", async (_, records) => {
  const store = await openStore(records);

  await store.write(deletePastDraftIfBlank);

  expect(await store.read((db) => findDraft(db, "past"))).toMatchObject({ id: draft.id });
});

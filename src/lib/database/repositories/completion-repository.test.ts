import { buildSession } from "@test/builders/records";
import { openTestStore } from "@test/test-store";
import type { LocalStore } from "@/lib/database/local-store";
import { completions } from "@/lib/database/schema/completions";
import { deleteSession, insertSession, updateSession } from "./session-repository";

const openStore = async (challengeId: string | null) => {
  const store = await openTestStore();
  await store.write((db) => insertSession(db, buildSession({ id: "session", challengeId })));
  return store;
};

const readCompletions = (store: LocalStore) => store.read((db) => db.select().from(completions));

it("writes a completion with the id of its session", async () => {
  const store = await openStore("one-lamp");

  expect(await readCompletions(store)).toMatchObject([
    { id: "session", challengeId: "one-lamp", deleted: false },
  ]);
});

it("writes no completion for a session without a challenge", async () => {
  const store = await openStore(null);

  expect(await readCompletions(store)).toEqual([]);
});

it("changes the completion with the session's challenge", async () => {
  const store = await openStore("one-lamp");

  await store.write((db) => updateSession(db, "session", { challengeId: "nocturne" }));

  expect(await readCompletions(store)).toMatchObject([{ challengeId: "nocturne" }]);
});

it("deletes the completion when the challenge is removed", async () => {
  const store = await openStore("one-lamp");

  await store.write((db) => updateSession(db, "session", { challengeId: null }));

  expect(await readCompletions(store)).toMatchObject([{ deleted: true }]);
});

it("deletes the completion with its session", async () => {
  const store = await openStore("one-lamp");

  await store.write((db) => deleteSession(db, "session"));

  expect(await readCompletions(store)).toMatchObject([{ deleted: true }]);
});

import { buildSession } from "@test/builders/records";
import { seedRecords } from "@test/seed-records";
import { openTestStore } from "@test/test-store";
import { subHours } from "date-fns/subHours";
import range from "lodash/range";
import type { Session } from "@/domain/records/session";
import type { SessionFilter } from "@/domain/sessions/session-search";
import { EMPTY_SESSION_FILTER } from "@/domain/sessions/session-search";
import type { LocalStore } from "@/lib/database/local-store";
import type { SessionPage } from "./session-list-repository";
import { listUsedThemes, readSessionPage } from "./session-list-repository";
import { deleteSession } from "./session-repository";

const openStore = async (sessions: Session[]) => {
  const store = await openTestStore();
  await store.write((db) => seedRecords(db, "user", { sessions }));
  return store;
};

/** One session a day, the latest on 12 June 2027. */
const buildDailySessions = (dayCount: number) =>
  range(dayCount).map((index) =>
    buildSession({
      title: `Day ${index}`,
      startedAt: subHours("2027-06-12T08:00:00.000Z", 24 * index).toISOString(),
    }),
  );

const readPage = (
  store: LocalStore,
  filter: Partial<SessionFilter> = {},
  cursor: string | null = null,
) => store.read((db) => readSessionPage(db, { ...EMPTY_SESSION_FILTER, ...filter }, cursor));

const getTitles = ({ previews }: SessionPage) => previews.map(({ session }) => session.title);

it.each([500, 5000])(
  "ends the first page of %i sessions with a whole month",
  async (sessionCount) => {
    const store = await openStore(buildDailySessions(sessionCount));

    const page = await readPage(store);

    expect(page.previews).toHaveLength(43);
    expect(page.nextCursor).toBe("2027-05-01");
  },
);

it("continues from the cursor to the oldest session", async () => {
  const store = await openStore(buildDailySessions(45));

  const page = await readPage(store, {}, "2027-05-01");

  expect(getTitles(page)).toEqual(["Day 43", "Day 44"]);
  expect(page.nextCursor).toBeNull();
});

it("splits pages by local date rather than by UTC date", async () => {
  const store = await openStore([
    ...buildDailySessions(43),
    buildSession({
      title: "1 May in Tokyo",
      startedAt: "2027-04-30T22:00:00.000Z",
      utcOffsetMinutes: 540,
    }),
    buildSession({
      title: "30 April in Los Angeles",
      startedAt: "2027-05-01T03:00:00.000Z",
      utcOffsetMinutes: -420,
    }),
  ]);

  const firstPage = await readPage(store);
  const secondPage = await readPage(store, {}, firstPage.nextCursor);

  expect(getTitles(firstPage).slice(-2)).toEqual(["Day 42", "1 May in Tokyo"]);
  expect(getTitles(secondPage)).toEqual(["30 April in Los Angeles"]);
});

it("searches past pages that have no match", async () => {
  const store = await openStore(buildDailySessions(200));

  expect(getTitles(await readPage(store, { searchText: "day 199" }))).toEqual(["Day 199"]);
});

it.each<[Partial<SessionFilter>, string[]]>([
  [{ medium: "oil" }, ["Oak", "Boats"]],
  [{ spotId: "harbour" }, ["Boats", "Quay"]],
  [{ theme: "tree" }, ["Oak"]],
  [{ medium: "oil", spotId: "harbour" }, ["Boats"]],
])("filters by %j", async (filter, expectedTitles) => {
  const store = await openStore([
    buildSession({ id: "3", title: "Oak", medium: "oil", themes: ["sky", "tree"] }),
    buildSession({ id: "2", title: "Boats", medium: "oil", spotId: "harbour" }),
    buildSession({ id: "1", title: "Quay", medium: "ink", spotId: "harbour", themes: ["street"] }),
  ]);

  expect(getTitles(await readPage(store, filter))).toEqual(expectedTitles);
});

it("omits a deleted session", async () => {
  const store = await openStore([buildSession({ id: "deleted" })]);

  await store.write((db) => deleteSession(db, "deleted"));

  expect(getTitles(await readPage(store))).toEqual([]);
});

it("lists the used themes, the most frequent first", async () => {
  const store = await openStore([
    buildSession({ themes: ["boats", "water"] }),
    buildSession({ themes: ["water"] }),
  ]);

  expect(await store.read((db) => listUsedThemes(db))).toEqual(["water", "boats"]);
});

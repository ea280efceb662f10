import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { buildGoal, buildSpot } from "@test/builders/records";
import { openTestStore } from "@test/test-store";
import { insertGoal } from "@/lib/database/repositories/goal-repository";
import { insertSpot, listSpots } from "@/lib/database/repositories/spot-repository";
import { refreshQueriesOnWrite } from "./refresh-on-write";

const READ_DURATION_MS = 1000;

const observeSpots = async () => {
  jest.useFakeTimers();
  const store = await openTestStore();
  const queryClient = new QueryClient();
  const queryFn = jest.fn(async () => {
    await new Promise((resolve) => setTimeout(resolve, READ_DURATION_MS));
    return store.read(listSpots);
  });
  const observer = new QueryObserver(queryClient, {
    queryKey: ["spots"],
    queryFn,
    meta: { tableNames: ["spots"] },
  });
  observer.subscribe(jest.fn());
  refreshQueriesOnWrite(queryClient, store);
  await jest.advanceTimersByTimeAsync(READ_DURATION_MS);
  return { store, observer, queryFn };
};

it("refreshes a query at once after a user's write to its table", async () => {
  const { store, queryFn } = await observeSpots();

  await store.write((db) => insertSpot(db, buildSpot()));

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it("does not refresh a query after a write to another table", async () => {
  const { store, queryFn } = await observeSpots();

  await store.write((db) => insertGoal(db, buildGoal()));

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it("delivers a slow read while background writes continue", async () => {
  const { store, observer } = await observeSpots();

  for (let writeCount = 0; writeCount < 20; writeCount += 1) {
    await store.write((db) => insertSpot(db, buildSpot()), "background");
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(observer.getCurrentResult().data).toHaveLength(10);
});

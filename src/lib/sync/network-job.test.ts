import { FakeConnectivity } from "@dev/FakeConnectivity";
import { createNetworkJob } from "./network-job";

const createJobFixture = (
  implementation: (signal: AbortSignal) => Promise<void> = async () => {},
) => {
  const connectivity = new FakeConnectivity();
  const work = jest.fn(implementation);
  return { connectivity, work, job: createNetworkJob(connectivity, work) };
};

const workForOneSecond = () => new Promise<void>((resolve) => setTimeout(resolve, 1000));

const workUntilAborted = (signal: AbortSignal) =>
  new Promise<void>((_resolve, reject) => signal.addEventListener("abort", reject));

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it("answers every call made during a run with one further run", async () => {
  const { job, work } = createJobFixture(workForOneSecond);
  void job.runNow();
  await jest.advanceTimersByTimeAsync(500);

  void job.runNow();
  void job.runNow();
  await jest.runAllTimersAsync();

  expect(work).toHaveBeenCalledTimes(2);
});

it("doubles the delay after each failure, up to five minutes", async () => {
  const runTimesSeconds: number[] = [];
  const { job } = createJobFixture(async () => {
    runTimesSeconds.push(Date.now() / 1000);
    throw new Error("server is unavailable");
  });

  await job.runNow();
  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(runTimesSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

it("exposes the error of a failed run", async () => {
  const error = new Error("server is unavailable");
  const { job } = createJobFixture(() => Promise.reject(error));

  await job.runNow();

  expect(job.state.getState().error).toBe(error);
});

it("clears the error after a successful run", async () => {
  const { job, work } = createJobFixture();
  work.mockRejectedValueOnce(new Error("server is unavailable"));
  await job.runNow();

  await job.runNow();

  expect(job.state.getState().error).toBeNull();
});

it("does not run while offline", async () => {
  const { job, work, connectivity } = createJobFixture();
  connectivity.setOnline(false);

  await job.runNow();

  expect(work).not.toHaveBeenCalled();
});

it("aborts the run without an error when the device goes offline", async () => {
  const { job, connectivity } = createJobFixture(workUntilAborted);
  const run = job.runNow();
  await jest.advanceTimersByTimeAsync(0);

  connectivity.setOnline(false);
  await run;

  expect(job.state.getState().error).toBeNull();
});

it("does not run after it has been stopped", async () => {
  const { job, work } = createJobFixture();
  await job.stop();

  await job.runNow();

  expect(work).not.toHaveBeenCalled();
});

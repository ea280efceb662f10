import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ConnectivityService } from "@/lib/services/connectivity.types";

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

type JobState = {
  isOnline: boolean;
  /** What the last finished run threw, or null. An aborted run leaves it unchanged. */
  error: unknown;
};

export type NetworkJob = {
  state: StoreApi<JobState>;
  /** Resolves when a run that began after this call has ended. It never rejects: see `state`. */
  runNow: () => Promise<void>;
  /** Replaces the scheduled run, if there is one. */
  scheduleRun: (delayMs: number) => void;
  /** Aborts the current run and resolves when it has ended. */
  stop: () => Promise<void>;
};

/**
 * Runs `work` one run at a time and only while online. Going offline aborts the run, reconnecting
 * starts one, and a run that throws is repeated with exponential backoff.
 */
export const createNetworkJob = (
  connectivity: ConnectivityService,
  work: (signal: AbortSignal) => Promise<void>,
): NetworkJob => {
  const state = createStore<JobState>(() => ({ isOnline: connectivity.isOnline(), error: null }));
  const mutex = new Mutex();
  let queuedRun: Promise<void> | undefined;
  let controller: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  const runWork = async (signal: AbortSignal): Promise<void> => {
    clearTimeout(timer);
    try {
      await work(signal);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      state.setState({ error: null });
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      scheduleRun(retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      state.setState({ error });
    }
  };

  const runNow = (): Promise<void> => {
    queuedRun ??= mutex.runExclusive(async () => {
      queuedRun = undefined;
      if (!isStopped && connectivity.isOnline()) {
        controller = new AbortController();
        await runWork(controller.signal);
      }
    });
    return queuedRun;
  };

  const scheduleRun = (delayMs: number): void => {
    clearTimeout(timer);
    if (!isStopped) {
      timer = setTimeout(runNow, delayMs);
    }
  };

  const unsubscribe = connectivity.subscribe((isOnline) => {
    state.setState({ isOnline });
    if (isOnline) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      void runNow();
    } else {
      controller?.abort();
    }
  });

  const stop = (): Promise<void> => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
    controller?.abort();
    return mutex.waitForUnlock();
  };

  return { state, runNow, scheduleRun, stop };
};

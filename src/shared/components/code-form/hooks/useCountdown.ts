import { millisecondsInSecond } from "date-fns/constants";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useEffect, useState } from "react";

type Countdown = { remainingSeconds: number; restartCountdown: () => void };

/** Counts by the clock, because timers stop while the user is in their mail app. */
export const useCountdown = (durationSeconds: number): Countdown => {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const interval = setInterval(() => {
      setRemainingSeconds(
        Math.max(0, durationSeconds - differenceInSeconds(Date.now(), startedAtMs)),
      );
    }, millisecondsInSecond);
    return () => clearInterval(interval);
  }, [durationSeconds, startedAtMs]);

  return {
    remainingSeconds,
    restartCountdown: () => {
      setStartedAtMs(Date.now());
      setRemainingSeconds(durationSeconds);
    },
  };
};

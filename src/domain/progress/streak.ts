import { millisecondsInDay } from "date-fns/constants";
import max from "lodash/max";
import type { LocalDate } from "@/domain/records/synced-record";

type DatedEntry = { date: LocalDate };

type Streak = { lastEpochDay: number; dayCount: number };

// A date-only string parses as UTC, so clock changes cannot affect the result.
const getEpochDay = (date: LocalDate): number => Date.parse(date) / millisecondsInDay;

const listStreaks = (history: DatedEntry[]): Streak[] => {
  const dates = [...new Set(history.map((entry) => entry.date))].sort();
  const streaks: Streak[] = [];
  for (const epochDay of dates.map(getEpochDay)) {
    const streak = streaks.at(-1);
    if (streak?.lastEpochDay === epochDay - 1) {
      streak.lastEpochDay = epochDay;
      streak.dayCount += 1;
    } else {
      streaks.push({ lastEpochDay: epochDay, dayCount: 1 });
    }
  }
  return streaks;
};

/** The streak holds until `today` ends. After travel to the west it can end later than `today`. */
export const calculateStreak = (history: DatedEntry[], today: LocalDate): number => {
  const yesterday = getEpochDay(today) - 1;
  return listStreaks(history).find((streak) => streak.lastEpochDay >= yesterday)?.dayCount ?? 0;
};

export const calculateBestStreak = (history: DatedEntry[]): number =>
  max(listStreaks(history).map((streak) => streak.dayCount)) ?? 0;

import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";
import maxBy from "lodash/maxBy";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";
import { rankFundamentals } from "@/domain/challenges/challenge-practice";
import type { Fundamental } from "@/domain/challenges/fundamental";
import { type ColorUsage, groupSwatchesByHue } from "@/domain/palette/hue-bucket";
import { MEDIA, type Medium } from "@/domain/records/medium";
import type { Session } from "@/domain/records/session";
import type { LocalDate } from "@/domain/records/synced-record";
import { normalizeTheme } from "@/domain/sessions/themes";
import { filterByPeriod, listRecentPeriods } from "@/domain/time/period";
import { sumMinutesByTimeOfDay, TIMES_OF_DAY, type TimeOfDay } from "@/domain/time/time-of-day";

export const MIN_INSIGHT_SESSION_COUNT = 3;

const TOP_COLOR_COUNT = 5;
const TOP_THEME_COUNT = 8;
const EXPLORE_FUNDAMENTAL_COUNT = 2;
const CHART_WEEK_COUNT = 12;

export type InsightSession = Pick<
  Session,
  | "id"
  | "startedAt"
  | "utcOffsetMinutes"
  | "durationMin"
  | "medium"
  | "challengeId"
  | "themes"
  | "palette"
> & { date: LocalDate };

export type ThemeUsage = { theme: string; sessionCount: number };

export type MediumUsage = { medium: Medium; minutes: number };

/** `minutes` is null for a week that the plan does not cover in full. */
export type WeekTotal = { startDate: LocalDate; minutes: number | null };

type Insights = {
  sessionCount: number;
  totalMinutes: number;
  colors: ColorUsage[];
  themes: ThemeUsage[];
  media: MediumUsage[];
  minutesByTimeOfDay: Record<TimeOfDay, number>;
  bestTimeOfDay: TimeOfDay;
  fundamentalsToExplore: Fundamental[];
};

const rankColors = (sessions: InsightSession[]): ColorUsage[] => {
  const swatches = sessions.flatMap((session) => session.palette);
  return orderBy(groupSwatchesByHue(swatches), "share", "desc").slice(0, TOP_COLOR_COUNT);
};

const rankThemes = (sessions: InsightSession[]): ThemeUsage[] => {
  const counts = countBy(
    sessions.flatMap((session) => session.themes),
    normalizeTheme,
  );
  const usages = Object.entries(counts).map(([theme, sessionCount]) => ({ theme, sessionCount }));
  return orderBy(usages, ["sessionCount", "theme"], ["desc", "asc"]).slice(0, TOP_THEME_COUNT);
};

const rankMedia = (sessions: InsightSession[]): MediumUsage[] => {
  const sessionsByMedium = groupBy(sessions, "medium");
  const usages = MEDIA.map((medium) => ({
    medium,
    minutes: sumBy(sessionsByMedium[medium], "durationMin"),
  }));
  return orderBy(usages, "minutes", "desc").filter(({ minutes }) => minutes > 0);
};

/** Aggregates the sessions dated `startDate` or later. Returns null when there are none. */
export const buildInsights = (
  allSessions: InsightSession[],
  startDate: LocalDate,
): Insights | null => {
  const sessions = allSessions.filter(({ date }) => date >= startDate);
  if (sessions.length === 0) {
    return null;
  }
  const minutesByTimeOfDay = sumMinutesByTimeOfDay(sessions);
  return {
    sessionCount: sessions.length,
    totalMinutes: sumBy(sessions, "durationMin"),
    colors: rankColors(sessions),
    themes: rankThemes(sessions),
    media: rankMedia(sessions),
    minutesByTimeOfDay,
    bestTimeOfDay: maxBy(TIMES_OF_DAY, (timeOfDay) => minutesByTimeOfDay[timeOfDay]) ?? "morning",
    fundamentalsToExplore: rankFundamentals(sessions).slice(0, EXPLORE_FUNDAMENTAL_COUNT),
  };
};

/** Oldest first. `unlockedFrom` is the first date that the plan covers. */
export const listWeekTotals = (
  sessions: InsightSession[],
  today: LocalDate,
  unlockedFrom: LocalDate,
): WeekTotal[] =>
  listRecentPeriods("week", today, CHART_WEEK_COUNT).map((week) => ({
    startDate: week.startDate,
    minutes:
      week.startDate < unlockedFrom ? null : sumBy(filterByPeriod(sessions, week), "durationMin"),
  }));

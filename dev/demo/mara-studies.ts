import range from "lodash/range";
import type { DemoSession } from "./demo.types";

const NEWEST_STUDY_DAYS_AGO = 14;
const OLDEST_STUDY_DAYS_AGO = 165;

type RepeatedStudy = Omit<DemoSession, "daysAgo"> & { intervalDays: number };

const REPEATED_STUDIES: RepeatedStudy[] = [
  {
    title: "Sky study",
    intervalDays: 9,
    startHour: 7.5,
    durationMin: 45,
    medium: "watercolour",
    spotName: "Santa Luzia terrace",
    themes: ["sky"],
    palette: ["#6f9fcf", "#c9d9e6", "#e9c9a4"],
  },
  {
    title: "Tram faces",
    intervalDays: 11,
    startHour: 18,
    durationMin: 25,
    medium: "pencil",
    themes: ["people"],
    palette: [],
  },
  {
    title: "Greens chart",
    intervalDays: 13,
    startHour: 10,
    durationMin: 80,
    medium: "gouache",
    spotName: "Estrela garden",
    themes: ["trees"],
    palette: ["#3f6f3a", "#7fa046", "#c2c86a", "#27483a"],
  },
  {
    title: "Moored boats",
    intervalDays: 19,
    startHour: 9,
    durationMin: 95,
    medium: "watercolour",
    spotName: "Harbour wall",
    themes: ["boats", "water"],
    palette: ["#3f7f9c", "#cf4630", "#e8e2d2"],
  },
  {
    title: "Kitchen things",
    intervalDays: 8,
    startHour: 19.5,
    durationMin: 70,
    medium: "oil",
    spotName: "Kitchen table",
    themes: ["still life"],
    palette: ["#d9a32a", "#8a5a3a", "#e2e0dc", "#2f5c5a"],
  },
  {
    title: "Far bank",
    intervalDays: 15,
    startHour: 14,
    durationMin: 110,
    medium: "oil",
    spotName: "Monsanto ridge",
    themes: ["landscape", "water"],
    palette: ["#5d8fb5", "#8fa65a", "#dfae4a"],
  },
];

/** The everyday practice between the paintings, without photos. */
export const MARA_STUDIES: DemoSession[] = REPEATED_STUDIES.flatMap(
  ({ intervalDays, ...study }, studyIndex) =>
    range(NEWEST_STUDY_DAYS_AGO + studyIndex, OLDEST_STUDY_DAYS_AGO, intervalDays).map(
      (daysAgo) => ({ ...study, daysAgo }),
    ),
);

import type { Medium } from "@/domain/records/medium";
import { formatMediaSummary } from "./format-media";

const SUMMARY_CASES: [Medium[], string][] = [
  [[], "None chosen"],
  [["watercolour", "oil"], "Watercolour, oil"],
  [["watercolour", "oil", "gouache"], "Watercolour +2"],
];

it.each(SUMMARY_CASES)("formats %j as %s", (media, expectedSummary) => {
  expect(formatMediaSummary(media)).toBe(expectedSummary);
});

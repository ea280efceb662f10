import type { SpotSummary } from "@/domain/spots/spot-summary";
import { buildSpot } from "./records";

export const buildSpotSummary = (overrides: Partial<SpotSummary> = {}): SpotSummary => ({
  ...buildSpot(),
  visitCount: 0,
  lastVisitAt: null,
  coverPhoto: null,
  ...overrides,
});

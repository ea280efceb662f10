import { useMemo } from "react";
import { createSpotIndex, type SpotIndex } from "@/domain/spots/spot-clusters";
import type { SpotSummary } from "@/domain/spots/spot-summary";

/** Keeps the index between camera moves, which then cost only as much as the pins in view. */
export const useSpotIndex = (spots: SpotSummary[]): SpotIndex =>
  useMemo(() => createSpotIndex(spots), [spots]);

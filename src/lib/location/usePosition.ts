import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { isApproximateAccuracy } from "@/domain/spots/spot-proximity";
import { usePermission } from "@/lib/queries/usePermission";
import type { Position } from "@/lib/services/location.types";
import { useServices } from "@/lib/services/ServicesContext";
import { readPosition } from "./read-position";

const POSITION_MAX_AGE_MS = 30_000;

type PositionStatus = "locating" | "denied" | "unavailable" | "approximate" | "precise";

type CurrentPosition = {
  status: PositionStatus;
  /** The latest known position; it outlives a later request that fails. */
  position: Position | null;
  /** Resolves to null when the request fails. */
  refreshPosition: () => Promise<Position | null>;
};

/** Never prompts. While `isTracking`, the position is read again each POSITION_MAX_AGE_MS. */
export const usePosition = ({
  isTracking = false,
}: {
  isTracking?: boolean;
} = {}): CurrentPosition => {
  const { location } = useServices();
  const { status: permissionStatus } = usePermission("location");
  const isGranted = permissionStatus === "granted";
  const { data, isError, refetch } = useQuery({
    queryKey: ["position"],
    queryFn: () => readPosition(location),
    enabled: isGranted,
    staleTime: POSITION_MAX_AGE_MS,
    refetchInterval: isTracking && POSITION_MAX_AGE_MS,
  });
  const position = isGranted ? (data ?? null) : null;

  // A tab stays mounted, so returning to it would otherwise show an old position for an interval.
  useEffect(() => {
    if (isTracking && isGranted) {
      void refetch({ cancelRefetch: false });
    }
  }, [isTracking, isGranted, refetch]);

  const getStatus = (): PositionStatus => {
    if (position !== null) {
      return isApproximateAccuracy(position.accuracyMeters) ? "approximate" : "precise";
    }
    if (permissionStatus !== undefined && !isGranted) {
      return "denied";
    }
    return isError ? "unavailable" : "locating";
  };

  return {
    status: getStatus(),
    position,
    refreshPosition: async () => {
      const result = await refetch();
      return result.isSuccess ? result.data : null;
    },
  };
};

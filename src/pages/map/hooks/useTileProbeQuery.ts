import { skipToken, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { calculateTileAddress } from "@/domain/geo/tile-address";
import { useAccount } from "@/lib/account/AccountContext";
import { getMapTile } from "@/lib/api/generated/sdk.gen";
import type { MapCamera } from "@/lib/services/map-view.types";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

/**
 * Requests the tile under `camera` to detect failing tiles, for which the native map has no event.
 * Google counts tiles against a quota of their own, so they can fail while attribution succeeds.
 */
export const useTileProbeQuery = (camera: MapCamera | null): UseQueryResult<number> => {
  const { api } = useAccount();
  const { colorScheme } = useAppTheme();
  const path = camera && { colorScheme, ...calculateTileAddress(camera.center, camera.zoom) };

  return useQuery({
    queryKey: ["mapTileStatus", path],
    queryFn: path
      ? async ({ signal }) =>
          (await getMapTile({ client: api, path, signal, parseAs: "stream" })).response.status
      : skipToken,
    staleTime: millisecondsInMinute,
  });
};

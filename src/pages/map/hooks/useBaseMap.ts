import { skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useAccount } from "@/lib/account/AccountContext";
import { getMapAttribution } from "@/lib/api/generated/sdk.gen";
import type { MapAttribution } from "@/lib/api/generated/types.gen";
import type { MapViewProps, MapViewport } from "@/lib/services/map-view.types";
import { useServices } from "@/lib/services/ServicesContext";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import type { ColorScheme } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { useTileProbeQuery } from "./useTileProbeQuery";

const TILE_SIZE_PT = 256;
const LAND_COLORS: Record<ColorScheme, string> = { light: "#EDE8DC", dark: "#1C1D21" };

export type BaseMap = Pick<MapViewProps, "mapStyle" | "authorization"> & {
  /** Null while no tiles are drawn. */
  attribution: MapAttribution | null;
  failure: "offline" | "unconfigured" | "failed" | null;
  reloadTiles: () => void;
};

const buildMapStyle = (
  colorScheme: ColorScheme,
  tileUrl: string | null,
  reloadCount: number,
): MapViewProps["mapStyle"] => {
  const landLayer = {
    id: "land",
    type: "background",
    paint: { "background-color": LAND_COLORS[colorScheme] },
  } as const;
  if (tileUrl === null) {
    return { version: 8, sources: {}, layers: [landLayer] };
  }
  // A new source id makes the map request the tiles that failed again.
  const sourceId = `streets-${reloadCount}`;
  return {
    version: 8,
    sources: { [sourceId]: { type: "raster", tiles: [tileUrl], tileSize: TILE_SIZE_PT } },
    layers: [landLayer, { id: "streets", type: "raster", source: sourceId }],
  };
};

/** The street tiles under the pins. They are drawn only once their attribution is known. */
export const useBaseMap = (viewport: MapViewport | null): BaseMap => {
  const { apiBaseUrl } = useServices();
  const { api, token } = useAccount();
  const { colorScheme } = useAppTheme();
  const isOnline = useIsOnline();
  const [reloadCount, setReloadCount] = useState(0);

  const query = viewport && { colorScheme, zoom: viewport.zoom, ...viewport.bounds };
  const { data, isError, refetch } = useQuery({
    queryKey: ["mapAttribution", query],
    queryFn: query
      ? async ({ signal }) => (await getMapAttribution({ client: api, query, signal })).data
      : skipToken,
    enabled: isOnline,
    staleTime: Number.POSITIVE_INFINITY,
  });

  // Tiles stay on screen while the next viewport's request is pending or has failed.
  const [latestAttribution, setLatestAttribution] = useState(data);
  if (data !== undefined && data !== latestAttribution) {
    setLatestAttribution(data);
  }
  const isUnconfigured = latestAttribution?.provider === "none";
  const attribution = isUnconfigured ? null : (latestAttribution ?? null);
  const probeQuery = useTileProbeQuery(isOnline && attribution ? viewport : null);

  const getFailure = (): BaseMap["failure"] => {
    if (!isOnline) {
      return "offline";
    }
    if (isUnconfigured) {
      return "unconfigured";
    }
    return isError || probeQuery.isError ? "failed" : null;
  };

  const reloadTiles = (): void => {
    setReloadCount(reloadCount + 1);
    void refetch();
    if (probeQuery.isError) {
      void probeQuery.refetch();
    }
  };

  const urlPrefix = `${apiBaseUrl}/map/tiles/`;
  const tileUrl = attribution && `${urlPrefix}${colorScheme}/{z}/{x}/{y}`;
  return {
    mapStyle: buildMapStyle(colorScheme, tileUrl, reloadCount),
    authorization: { urlPrefix, token },
    attribution,
    failure: getFailure(),
    reloadTiles,
  };
};

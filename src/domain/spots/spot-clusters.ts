import partition from "lodash/partition";
import Supercluster from "supercluster";
import type { MapBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/records/spot";
import { type SpotSummary, sortByRecency } from "./spot-summary";

// Slightly more than the largest pin, so that pins merge just before they would overlap.
const CLUSTER_RADIUS_PT = 72;
const MAX_MAP_ZOOM = 22;
// Pins this far outside the viewport are drawn too, so a short pan uncovers no empty strip.
const VIEWPORT_MARGIN_RATIO = 0.2;

type SpotProperties = { spotIndex: number };

/** One pin: a single spot, or several whose pins would overlap. */
export type SpotCluster = {
  coordinates: Coordinates;
  /** The spot whose artwork the pin shows. */
  leadSpot: SpotSummary;
  spotCount: number;
  /** Null for a single spot. */
  clusterId: number | null;
};

export type SpotIndex = {
  listClusters: (bounds: MapBounds, zoom: number) => SpotCluster[];
  listClusterSpots: (clusterId: number) => SpotSummary[];
  /** Returns the lowest zoom at which the cluster splits. */
  getExpansionZoom: (clusterId: number) => number;
};

export const createSpotIndex = (spots: SpotSummary[]): SpotIndex => {
  // The lowest index in a cluster leads it, so a cluster shows its most recent artwork.
  const rankedSpots = partition(sortByRecency(spots), (spot) => spot.coverPhoto !== null).flat();
  const index = new Supercluster<SpotProperties, SpotProperties>({
    radius: CLUSTER_RADIUS_PT,
    maxZoom: MAX_MAP_ZOOM,
    reduce: (cluster, { spotIndex }) => {
      cluster.spotIndex = Math.min(cluster.spotIndex, spotIndex);
    },
  }).load(
    rankedSpots.map(({ lat, lng }, spotIndex) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [lng, lat] },
      properties: { spotIndex },
    })),
  );

  const getSpot = ({ spotIndex }: SpotProperties): SpotSummary => {
    const spot = rankedSpots[spotIndex];
    if (spot === undefined) {
      throw new RangeError(`spotIndex ${spotIndex} is outside ${rankedSpots.length} spots`);
    }
    return spot;
  };

  return {
    listClusters: ({ north, south, east, west }, zoom) => {
      const margin = (north - south) * VIEWPORT_MARGIN_RATIO;
      return index
        .getClusters([west - margin, south - margin, east + margin, north + margin], zoom)
        .map(({ geometry, properties }) => {
          const leadSpot = getSpot(properties);
          if (!("cluster_id" in properties)) {
            return { coordinates: leadSpot, leadSpot, spotCount: 1, clusterId: null };
          }
          const [lng = leadSpot.lng, lat = leadSpot.lat] = geometry.coordinates;
          return {
            coordinates: { lat, lng },
            leadSpot,
            spotCount: properties.point_count,
            clusterId: properties.cluster_id,
          };
        });
    },
    listClusterSpots: (clusterId) =>
      index.getLeaves(clusterId, spots.length).map(({ properties }) => getSpot(properties)),
    getExpansionZoom: (clusterId) => index.getClusterExpansionZoom(clusterId),
  };
};

import { skipToken, useQuery } from "@tanstack/react-query";
import { millisecondsInHour } from "date-fns/constants";
import { useEffect, useEffectEvent, useState } from "react";
import type { Coordinates, Spot } from "@/domain/records/spot";
import { excludeSavedPlaces } from "@/domain/spots/spot-proximity";
import { useAccount } from "@/lib/account/AccountContext";
import { NetworkError } from "@/lib/api/api-error";
import { findNearbyPlaces } from "@/lib/api/generated/sdk.gen";
import type { Place, PlaceType } from "@/lib/api/generated/types.gen";
import { usePosition } from "@/lib/location/usePosition";
import { useSettledPosition } from "./useSettledPosition";

export const NEARBY_RADIUS_METERS = 3000;

type NearbySearchOptions = {
  isEnabled: boolean;
  spots: Spot[];
  /** Called once for each search that completes. */
  onResults: (center: Coordinates, places: Place[]) => void;
};

export type NearbySearch = {
  /** Null until the user's position is known or an area is chosen. */
  center: Coordinates | null;
  /** Nearest to `center` first, without the saved ones. Undefined while loading and on failure. */
  places: Place[] | undefined;
  failure: "network" | "server" | "position" | null;
  placeType: PlaceType | undefined;
  setPlaceType: (placeType: PlaceType | undefined) => void;
  /** Null searches around the user. */
  setAreaCenter: (center: Coordinates | null) => void;
  retrySearch: () => void;
};

export const useNearbySearch = ({
  isEnabled,
  spots,
  onResults,
}: NearbySearchOptions): NearbySearch => {
  const { api } = useAccount();
  const { status, position, refreshPosition } = usePosition();
  const settledPosition = useSettledPosition(position);
  const [areaCenter, setAreaCenter] = useState<Coordinates | null>(null);
  const [placeType, setPlaceType] = useState<PlaceType>();
  const center = isEnabled ? (areaCenter ?? settledPosition) : null;

  const query = center && {
    lat: center.lat,
    lng: center.lng,
    radius: NEARBY_RADIUS_METERS,
    type: placeType,
  };
  const { data, error, refetch } = useQuery({
    queryKey: ["nearbyPlaces", query],
    queryFn: query
      ? async ({ signal }) => (await findNearbyPlaces({ client: api, query, signal })).data
      : skipToken,
    staleTime: millisecondsInHour,
  });

  const reportResults = useEffectEvent((resultCenter: Coordinates, foundPlaces: Place[]): void =>
    onResults(resultCenter, excludeSavedPlaces(foundPlaces, spots)),
  );
  useEffect(() => {
    if (center && data) {
      reportResults(center, data);
    }
  }, [center, data]);

  const getFailure = (): NearbySearch["failure"] => {
    if (center === null) {
      return status === "unavailable" ? "position" : null;
    }
    if (error === null || data !== undefined) {
      return null;
    }
    return error instanceof NetworkError ? "network" : "server";
  };

  return {
    center,
    places: data && excludeSavedPlaces(data, spots),
    failure: getFailure(),
    placeType,
    setPlaceType,
    setAreaCenter,
    retrySearch: () => void (center === null ? refreshPosition() : refetch()),
  };
};

import { CENTRAL_LISBON } from "@dev/FakeLocation";
import { offsetCoordinates } from "@test/builders/coordinates";
import type { TestDevice } from "@test/test-device";
import type { MapAttribution, Place } from "@/lib/api/generated/types.gen";

export const CHAPEL_GREEN: Place = {
  id: "p_80",
  name: "Chapel Green",
  type: "park",
  dataSource: "openstreetmap",
  ...offsetCoordinates(CENTRAL_LISBON, 380, 225),
};

export const RIVERSIDE_GARDEN: Place = {
  id: "p_81",
  name: "Riverside Garden",
  type: "garden",
  dataSource: "seed",
  ...offsetCoordinates(CENTRAL_LISBON, 720, 45),
};

const SIGNAL_POINT: Place = {
  id: "p_82",
  name: "Signal Point",
  type: "viewpoint",
  dataSource: "geonames",
  ...offsetCoordinates(CENTRAL_LISBON, 1100, 90),
};

/** Outside the search radius around the test device. */
export const PALACE_PARK: Place = {
  id: "p_83",
  name: "Palace Park",
  type: "park",
  dataSource: "seed",
  ...offsetCoordinates(CENTRAL_LISBON, 23_000, 270),
};

/** Serves the nearby fixtures to one device, with switches for the map's and the search's faults. */
export class FakePlacesApi {
  /** With "pending", a search never settles. */
  searchOutcome: "success" | "networkError" | "serverError" | "pending" = "success";
  /** Null answers 502, as the server does when Google fails. */
  attribution: MapAttribution | null = { provider: "google", copyright: "Map data ©2027 Google" };
  /** The server answers 503 when the tile quota is exhausted. */
  tileStatus = 200;

  constructor({ api, services }: TestDevice) {
    api.nearbyPlaces = [PALACE_PARK, SIGNAL_POINT, RIVERSIDE_GARDEN, CHAPEL_GREEN];
    services.fetch = services.connectivity.wrapFetch(async (input, init) => {
      const { pathname } = new URL(input instanceof Request ? input.url : input);
      if (pathname === "/map/attribution") {
        return Response.json(this.attribution, { status: this.attribution ? 200 : 502 });
      }
      if (pathname.startsWith("/map/tiles/")) {
        return new Response(null, { status: this.tileStatus });
      }
      switch (pathname === "/nearby" ? this.searchOutcome : "success") {
        case "success":
          return api.fetch(input, init);
        case "networkError":
          throw new TypeError("Network request failed");
        case "serverError":
          return Response.json({ message: "Service Unavailable" }, { status: 503 });
        case "pending":
          return new Promise(() => {});
      }
    });
  }
}

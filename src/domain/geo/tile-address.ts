import clamp from "lodash/clamp";
import type { Coordinates } from "@/domain/records/spot";
import { MAX_MAP_LATITUDE } from "./bounds";
import { FULL_TURN_DEGREES, RADIANS_PER_DEGREE, wrapLongitude } from "./geodesy";

type TileAddress = { z: number; x: number; y: number };

/** Returns the Web Mercator tile that contains the coordinates at `zoom`, rounded down. */
export const calculateTileAddress = ({ lat, lng }: Coordinates, zoom: number): TileAddress => {
  const z = Math.floor(zoom);
  const tilesPerAxis = 2 ** z;
  const latRadians = clamp(lat, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    z,
    x: Math.floor(tilesPerAxis * (0.5 + wrapLongitude(lng) / FULL_TURN_DEGREES)),
    y: Math.floor(tilesPerAxis * (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI))),
  };
};

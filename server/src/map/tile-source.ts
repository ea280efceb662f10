import type { MapAttribution, TileAddress, Viewport } from './map.schemas.js';

export type Tile = {
  bytes: Buffer;
  /** The content type and cache headers to send with `bytes`. */
  headers: Record<string, string>;
};

/** Serves 512 px raster tiles, each of which covers 256 points on screen. */
export abstract class TileSource {
  abstract getTile(address: TileAddress): Promise<Tile>;
  abstract getAttribution(viewport: Viewport): Promise<MapAttribution>;
}

import { NotFoundException } from '@nestjs/common';
import type { MapAttribution } from './map.schemas.js';
import type { TileSource } from './tile-source.js';

/** The tile source of a server without a key. The app then draws its pins on a plain background. */
export class UnconfiguredTileSource implements TileSource {
  getTile(): Promise<never> {
    return Promise.reject(new NotFoundException('no map tiles: GOOGLE_MAPS_API_KEY is not set'));
  }

  getAttribution(): Promise<MapAttribution> {
    return Promise.resolve({ provider: 'none', copyright: '' });
  }
}

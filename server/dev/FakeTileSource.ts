import sharp from 'sharp';
import type { MapAttribution, TileAddress } from '../src/map/map.schemas.js';
import type { Tile, TileSource } from '../src/map/tile-source.js';
import { readSeedPlaces } from '../src/places/read-seed-places.js';
import { drawTile } from './schematic-map/draw-tile.js';
import { Geography } from './schematic-map/geography.js';
import { projectCoordinates } from './schematic-map/street-plane.js';

const TILE_HEADERS = { 'content-type': 'image/png', 'cache-control': 'private, max-age=86400' };

/** Draws invented streets on real coastlines, with a green block under each seed park and garden. */
export class FakeTileSource implements TileSource {
  private readonly landmarks = readSeedPlaces().map((place) => ({
    ...projectCoordinates(place),
    isPark: place.type !== 'viewpoint',
  }));
  /** Built for the first tile, since it would add most of a second to every server start. */
  private geography?: Geography;

  async getTile(address: TileAddress): Promise<Tile> {
    this.geography ??= new Geography();
    const svg = drawTile(address, this.geography.traceTile(address), this.landmarks);
    return { bytes: await sharp(Buffer.from(svg)).removeAlpha().png().toBuffer(), headers: TILE_HEADERS };
  }

  getAttribution(): Promise<MapAttribution> {
    return Promise.resolve({ provider: 'schematic', copyright: 'Schematic map, not real streets' });
  }
}

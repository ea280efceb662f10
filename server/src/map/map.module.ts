import { type DynamicModule, Module } from '@nestjs/common';
import { MapController } from './map.controller.js';
import { TileSource } from './tile-source.js';

@Module({ controllers: [MapController] })
export class MapModule {
  static register(tileSource: TileSource): DynamicModule {
    return { module: MapModule, providers: [{ provide: TileSource, useValue: tileSource }] };
  }
}

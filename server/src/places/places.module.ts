import { Module, type OnApplicationBootstrap } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { loadSeedPlaces } from './load-seed-places.js';
import { PlacesController } from './places.controller.js';
import { PlacesService } from './places.service.js';
import { readSeedPlaces } from './read-seed-places.js';

@Module({ controllers: [PlacesController], providers: [PlacesService] })
export class PlacesModule implements OnApplicationBootstrap {
  constructor(private readonly dataSource: DataSource) {}

  onApplicationBootstrap(): Promise<void> {
    return loadSeedPlaces(this.dataSource, readSeedPlaces());
  }
}

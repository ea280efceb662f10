import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { DataSource } from 'typeorm';
import { createDataSource } from '../../src/database/create-data-source.js';
import type { ImportSummary } from '../../src/places/import/import-summary.js';
import { type ImportListener, PlaceImporter } from '../../src/places/import/place-importer.js';
import type { Place } from '../../src/places/places.schemas.js';
import { PlacesService } from '../../src/places/places.service.js';
import { ORIGIN } from './place-builders.js';
import { TestEnvironment } from './test-environment.js';

class PlaceImportHarness {
  readonly environment = new TestEnvironment();
  readonly dataSource: DataSource = createDataSource(this.environment.databaseUrl);

  async writeInputFile(fileName: string, content: string | Buffer): Promise<string> {
    const filePath = join(this.environment.storageDirectory, fileName);
    await writeFile(filePath, content);
    return filePath;
  }

  async importFile(
    fileName: string,
    content: string | Buffer,
    listener?: Partial<ImportListener>,
  ): Promise<ImportSummary> {
    const importer = new PlaceImporter(this.dataSource, { onProgress: vi.fn(), onMalformedLine: vi.fn(), ...listener });
    return importer.importFile(await this.writeInputFile(fileName, content));
  }

  importFeatures(lines: string[], listener?: Partial<ImportListener>): Promise<ImportSummary> {
    return this.importFile('places.geojsonseq', lines.join('\n'), listener);
  }

  findPlacesNearOrigin(): Promise<Place[]> {
    return new PlacesService(this.dataSource).findNearbyPlaces({ ...ORIGIN, radius: 3000 });
  }

  async findIdsNearOrigin(): Promise<string[]> {
    const places = await this.findPlacesNearOrigin();
    return places.map(({ id }) => id).sort();
  }

  /** A row's xmin changes whenever the row is written, even with equal values. */
  readRowVersions(): Promise<unknown[]> {
    return this.dataSource.query('SELECT id, xmin FROM places ORDER BY id');
  }
}

/** Gives the enclosing file a database whose places table is empty at the start of each test. */
export const usePlaceImportHarness = (): PlaceImportHarness => {
  const harness = new PlaceImportHarness();
  beforeAll(async () => {
    await harness.environment.start();
    await harness.dataSource.initialize();
  });
  beforeEach(async () => {
    await harness.dataSource.query('DELETE FROM places');
  });
  afterAll(async () => {
    await harness.dataSource.destroy();
    await harness.environment.stop();
  });
  return harness;
};

import type { DataSource } from 'typeorm';
import type { PlaceRow } from './place.entity.js';
import type { Place } from './places.schemas.js';
import { runPlacesTransaction } from './queries/run-places-transaction.js';
import { supersedeSeedPlaces } from './queries/supersede-seed-places.js';
import { upsertPlaces } from './queries/upsert-places.js';

/** Makes the stored seed places equal to `seedPlaces`. Writes nothing when they already are. */
export const loadSeedPlaces = (dataSource: DataSource, seedPlaces: Omit<Place, 'dataSource'>[]): Promise<void> =>
  runPlacesTransaction(dataSource, async (manager) => {
    const rows = seedPlaces.map((place): PlaceRow => ({ ...place, dataSource: 'seed', mergeRadiusMeters: null }));
    await manager.query(`DELETE FROM places WHERE "dataSource" = 'seed' AND id <> ALL($1)`, [rows.map(({ id }) => id)]);
    await upsertPlaces(manager, rows);
    await supersedeSeedPlaces(manager);
  });

import type { DataSource, EntityManager } from 'typeorm';

/** Runs one writer at a time across server instances and importers. Readers are never blocked. */
export const runPlacesTransaction = <Result>(
  dataSource: DataSource,
  writePlaces: (manager: EntityManager) => Promise<Result>,
): Promise<Result> =>
  dataSource.transaction(async (manager) => {
    await manager.query(`SELECT pg_advisory_xact_lock('places'::regclass::bigint)`);
    // The planner overestimates spatial joins, and would spend longer compiling them than running them.
    await manager.query('SET LOCAL jit = off');
    return writePlaces(manager);
  });

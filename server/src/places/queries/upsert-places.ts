import type { EntityManager } from 'typeorm';
import type { PlaceRow } from '../place.entity.js';

type WrittenPlace = { id: string; isNew: boolean };

/** Writes and returns only the rows that are new or differ from the stored ones. The ids in `rows` must be unique. */
export const upsertPlaces = (manager: EntityManager, rows: PlaceRow[]): Promise<WrittenPlace[]> =>
  // xmax is 0 in an inserted row, and the locking transaction's id in a row that ON CONFLICT updated.
  manager.query(
    `INSERT INTO places AS stored (id, name, type, lat, lng, "dataSource", "mergeRadiusMeters")
     SELECT id, name, type, lat, lng, "dataSource", "mergeRadiusMeters"
     FROM json_populate_recordset(NULL::places, $1)
     ON CONFLICT (id) DO UPDATE
     SET (name, type, lat, lng, "mergeRadiusMeters")
       = (excluded.name, excluded.type, excluded.lat, excluded.lng, excluded."mergeRadiusMeters"),
       -- A replaced seed place stays replaced. A changed point is merged again only if it still matches an area.
       "isSuperseded" = stored."isSuperseded" AND stored."dataSource" = 'seed'
     WHERE (stored.name, stored.type, stored.lat, stored.lng, stored."mergeRadiusMeters")
       IS DISTINCT FROM (excluded.name, excluded.type, excluded.lat, excluded.lng, excluded."mergeRadiusMeters")
     RETURNING id, xmax = 0 AS "isNew"`,
    [JSON.stringify(rows)],
  );

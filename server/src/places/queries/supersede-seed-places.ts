import type { EntityManager } from 'typeorm';

const REPLACEMENT_RADIUS_METERS = 1000;

/** Hides each seed place that has an imported place of the same type nearby. Returns how many it hid. */
export const supersedeSeedPlaces = async (manager: EntityManager): Promise<number> => {
  // OFFSET 0 keeps the subquery an index probe for each seed place; the planner could otherwise join on type.
  const [, rowCount] = await manager.query<[unknown[], number]>(
    `UPDATE places AS seed
     SET "isSuperseded" = true
     WHERE seed."dataSource" = 'seed'
       AND NOT seed."isSuperseded"
       AND EXISTS (
         SELECT FROM places AS imported
         WHERE point(imported.lng, imported.lat) <@ bounding_box(seed.lat, seed.lng, $1)
           AND great_circle_meters(imported.lat, imported.lng, seed.lat, seed.lng) <= $1
           AND imported.type = seed.type
           AND imported."dataSource" <> 'seed'
         OFFSET 0
       )`,
    [REPLACEMENT_RADIUS_METERS],
  );
  return rowCount;
};

import type { EntityManager } from 'typeorm';

const AREA_BOUNDS = 'bounding_box(area.lat, area.lng, area."mergeRadiusMeters")';
const NODE_POSITION = 'point(node.lng, node.lat)';

const IS_SAME_PLACE = `
  area."mergeRadiusMeters" IS NOT NULL
  AND node."mergeRadiusMeters" IS NULL
  AND node."dataSource" <> 'seed'
  AND great_circle_meters(node.lat, node.lng, area.lat, area.lng) <= area."mergeRadiusMeters"
  AND node.type = area.type
  AND lower(node.name) = lower(area.name)`;

/**
 * Hides each point that lies with an area of the same name and type, where either of the two is in `placeIds`.
 * Returns how many it hid.
 */
export const mergePointsIntoAreas = async (manager: EntityManager, placeIds: string[]): Promise<number> => {
  // OFFSET 0 keeps each subquery an index probe. A join on name would scan the whole table for every batch.
  const [, rowCount] = await manager.query<[unknown[], number]>(
    `UPDATE places
     SET "isSuperseded" = true
     WHERE NOT "isSuperseded" AND id = ANY(ARRAY(
       SELECT node.id
       FROM places AS node
       WHERE node.id = ANY($1) AND EXISTS (
         SELECT FROM places AS area WHERE ${AREA_BOUNDS} @> box(${NODE_POSITION}) AND ${IS_SAME_PLACE} OFFSET 0
       )
       UNION
       SELECT duplicate.id
       FROM places AS area, LATERAL (
         SELECT id FROM places AS node WHERE ${NODE_POSITION} <@ ${AREA_BOUNDS} AND ${IS_SAME_PLACE} OFFSET 0
       ) AS duplicate
       WHERE area.id = ANY($1)
     ))`,
    [placeIds],
  );
  return rowCount;
};

import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { NearbyQuery, Place } from './places.schemas.js';

const MAX_NEARBY_PLACE_COUNT = 20;

// The index ranks places by distance in degrees, which only approximates distance on the ground. Its first 20 are
// therefore used as an upper bound: the true nearest 20 are no farther than the farthest of them. The exact search
// within that bound reads a few dozen rows, however dense the area is.
const NEARBY_PLACES_SQL = `
  WITH listed AS NOT MATERIALIZED (
    SELECT *, great_circle_meters(lat, lng, $1, $2) AS distance
    FROM places
    WHERE NOT "isSuperseded" AND (type = $4 OR $4 IS NULL)
  ), approximate AS (
    SELECT distance
    FROM listed
    WHERE point(lng, lat) <@ bounding_box($1, $2, $3)
    ORDER BY point(lng, lat) <-> point($2, $1)
    LIMIT $5
  ), bound AS (
    SELECT least($3, (SELECT max(distance) FROM approximate HAVING count(*) = $5)) AS radius
  )
  SELECT id, name, type, lat, lng, "dataSource"
  FROM listed
  WHERE point(lng, lat) <@ (SELECT bounding_box($1, $2, radius) FROM bound) AND distance <= $3
  ORDER BY distance, id
  LIMIT $5`;

@Injectable()
export class PlacesService {
  constructor(private readonly dataSource: DataSource) {}

  findNearbyPlaces({ lat, lng, radius, type }: NearbyQuery): Promise<Place[]> {
    return this.dataSource.query(NEARBY_PLACES_SQL, [lat, lng, radius, type ?? null, MAX_NEARBY_PLACE_COUNT]);
  }
}

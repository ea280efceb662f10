import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePlaces1799501343997 implements MigrationInterface {
  name = 'CreatePlaces1799501343997';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE FUNCTION great_circle_meters(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
      LANGUAGE plpgsql IMMUTABLE STRICT AS $$
      DECLARE
        earth_radius_meters CONSTANT float8 := 6371008.8;
        haversine float8 := sind((lat2 - lat1) / 2) ^ 2 + cosd(lat1) * cosd(lat2) * sind((lng2 - lng1) / 2) ^ 2;
      BEGIN
        RETURN 2 * earth_radius_meters * asin(sqrt(least(haversine, 1)));
      END $$
    `);
    // Returns a box of (lng, lat) points that contains the circle. It spans every longitude when the circle
    // contains a pole or crosses the antimeridian.
    await queryRunner.query(`
      CREATE FUNCTION bounding_box(lat float8, lng float8, radius_meters float8) RETURNS box
      LANGUAGE plpgsql IMMUTABLE STRICT AS $$
      DECLARE
        earth_radius_meters CONSTANT float8 := 6371008.8;
        rounding_margin_meters CONSTANT float8 := 1;
        lat_delta float8 := degrees((radius_meters + rounding_margin_meters) / earth_radius_meters);
        lng_delta float8 := CASE WHEN abs(lat) + lat_delta < 90 THEN asind(least(sind(lat_delta) / cosd(lat), 1)) END;
      BEGIN
        IF lng_delta IS NULL OR abs(lng) + lng_delta >= 180 THEN
          RETURN box(point(-180, lat - lat_delta), point(180, lat + lat_delta));
        END IF;
        RETURN box(point(lng - lng_delta, lat - lat_delta), point(lng + lng_delta, lat + lat_delta));
      END $$
    `);
    await queryRunner.query(`CREATE TYPE "places_type_enum" AS ENUM('park', 'garden', 'viewpoint')`);
    await queryRunner.query(`CREATE TYPE "places_datasource_enum" AS ENUM('seed', 'openstreetmap', 'geonames')`);
    await queryRunner.query(`
      CREATE TABLE "places" (
        "id" character varying(64) NOT NULL,
        "name" character varying(255) NOT NULL,
        "type" "places_type_enum" NOT NULL,
        "lat" double precision NOT NULL,
        "lng" double precision NOT NULL,
        "dataSource" "places_datasource_enum" NOT NULL,
        "mergeRadiusMeters" integer,
        "isSuperseded" boolean NOT NULL DEFAULT false,
        CONSTRAINT "CHK_f615c1295fa6c144e72bf5dbdd" CHECK (abs("lat") <= 90 AND abs("lng") <= 180),
        CONSTRAINT "PK_1afab86e226b4c3bc9a74465c12" PRIMARY KEY ("id")
      )
    `);
    await queryRunner.query(`CREATE INDEX "IDX_places_position" ON "places" USING gist (point("lng", "lat"))`);
    await queryRunner.query(`
      CREATE INDEX "IDX_af3879e3e0da8287a57e15c142" ON "places" ("dataSource")
      WHERE "dataSource" = 'seed'
    `);
    await queryRunner.query(`
      CREATE INDEX "IDX_places_merge_bounds" ON "places" USING gist (bounding_box("lat", "lng", "mergeRadiusMeters"))
      WHERE "mergeRadiusMeters" IS NOT NULL
    `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP TABLE "places"`);
    await queryRunner.query(`DROP TYPE "places_datasource_enum"`);
    await queryRunner.query(`DROP TYPE "places_type_enum"`);
    await queryRunner.query(`DROP FUNCTION bounding_box, great_circle_meters`);
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSchema1799501150158 implements MigrationInterface {
  name = 'CreateSchema1799501150158';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "email" text,
                "passwordHash" text,
                "premiumUntil" TIMESTAMP WITH TIME ZONE,
                "premiumSource" text,
                "syncRevision" integer NOT NULL DEFAULT '0',
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"),
                CONSTRAINT "CHK_6805327bad0e63d6517fa641d0" CHECK (("email" IS NULL) = ("deletedAt" IS NOT NULL)),
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6c47888f426cb051b80c604c6b" ON "users" ("deletedAt")
            WHERE "deletedAt" IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "photo_archives" (
                "tokenHash" text NOT NULL,
                "userId" uuid NOT NULL,
                "fileName" text NOT NULL,
                "photoIds" uuid array NOT NULL,
                "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_20e80c07ca4b31b5ff7465f36d2" PRIMARY KEY ("tokenHash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b85fcec2142f5488f3a29b1b09" ON "photo_archives" ("userId")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."auth_attempts_type_enum" AS ENUM('codeRequest', 'codeCheck', 'passwordCheck')
        `);
    await queryRunner.query(`
            CREATE TABLE "auth_attempts" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "email" text NOT NULL,
                "type" "public"."auth_attempts_type_enum" NOT NULL,
                "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_d9115e02f18808834eb82b4a297" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_964b72fd50f0fad7e72517c7dc" ON "auth_attempts" ("email", "type", "expiresAt")
        `);
    await queryRunner.query(`
            CREATE TABLE "auth_tokens" (
                "tokenHash" text NOT NULL,
                "userId" uuid NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_323c4ca6708c6a8b81af2b4ee06" PRIMARY KEY ("tokenHash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c25fb956ebada4b256501585cc" ON "auth_tokens" ("userId")
        `);
    await queryRunner.query(`
            CREATE TABLE "sign_in_codes" (
                "email" text NOT NULL,
                "codeHash" text NOT NULL,
                "attemptCount" smallint NOT NULL,
                "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_e937476297b5db9c53daed7d6ab" PRIMARY KEY ("email")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "challenge_completions" (
                "userId" uuid NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted" boolean NOT NULL,
                "revision" integer NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "id" uuid NOT NULL,
                "challengeId" character varying(64) NOT NULL,
                "sessionId" uuid NOT NULL,
                "completedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "CHK_212b4967aaad9be13e718dbab0" CHECK ("id" = "sessionId"),
                CONSTRAINT "PK_167fc1c9fc5d43cb787fd16c1c0" PRIMARY KEY ("userId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_a596486799b08a11ce207bdeaf" ON "challenge_completions" ("userId", "revision")
        `);
    await queryRunner.query(`
            CREATE TABLE "collections" (
                "userId" uuid NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted" boolean NOT NULL,
                "revision" integer NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "id" uuid NOT NULL,
                "name" character varying(40) NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_47a34e7799643e87f3520d0638f" PRIMARY KEY ("userId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_94a790deaa3fcb38b805534337" ON "collections" ("userId", "revision")
        `);
    await queryRunner.query(`
            CREATE TABLE "earned_achievements" (
                "userId" uuid NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted" boolean NOT NULL,
                "revision" integer NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "id" character varying(64) NOT NULL,
                "earnedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_26f696d289719b5645232deb007" PRIMARY KEY ("userId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_8df4630a67c375ed846763afb7" ON "earned_achievements" ("userId", "revision")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."goals_type_enum" AS ENUM(
                'sessionsPerWeek',
                'minutesPerWeek',
                'newSpotsPerMonth',
                'challengesPerMonth'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."goals_targetunit_enum" AS ENUM('count', 'minutes', 'hours')
        `);
    await queryRunner.query(`
            CREATE TABLE "goals" (
                "userId" uuid NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted" boolean NOT NULL,
                "revision" integer NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "id" uuid NOT NULL,
                "type" "public"."goals_type_enum" NOT NULL,
                "target" smallint NOT NULL,
                "targetUnit" "public"."goals_targetunit_enum" NOT NULL,
                "endsOn" date,
                "archivedAt" TIMESTAMP WITH TIME ZONE,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "CHK_996e51a17dd37cc9de49cae488" CHECK (
                    "target" BETWEEN 1 AND 100
                ),
                CONSTRAINT "PK_f7a108185a65c89ac133bcb7f21" PRIMARY KEY ("userId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_253e58f154086a73f4d5178748" ON "goals" ("userId", "revision")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."photos_phototype_enum" AS ENUM('scene', 'progress', 'finished')
        `);
    await queryRunner.query(`
            CREATE TABLE "photos" (
                "userId" uuid NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted" boolean NOT NULL,
                "revision" integer NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "id" uuid NOT NULL,
                "sessionId" uuid NOT NULL,
                "width" smallint NOT NULL,
                "height" smallint NOT NULL,
                "takenAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "photoType" "public"."photos_phototype_enum" NOT NULL,
                "sessionOrder" character varying(1024) NOT NULL,
                "inPortfolio" boolean NOT NULL,
                "portfolioOrder" character varying(1024),
                "artworkTitle" character varying(80),
                "artworkSurface" character varying(40),
                "artworkDimensions" character varying(40),
                "collectionIds" uuid array NOT NULL,
                "storageKey" text,
                "byteCount" integer NOT NULL DEFAULT '0',
                CONSTRAINT "CHK_aa1cb2bad08cf7b8577b4bb77d" CHECK (
                    "width" BETWEEN 1 AND 2048
                    AND "height" BETWEEN 1 AND 2048
                ),
                CONSTRAINT "PK_3151e403aba8fd443b9d004c44d" PRIMARY KEY ("userId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_e4d5e702725d7475e35e7452bd" ON "photos" ("userId", "revision")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."profiles_media_enum" AS ENUM(
                'watercolour',
                'oil',
                'acrylic',
                'gouache',
                'pencil',
                'ink',
                'pastel',
                'digital',
                'other'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."profiles_unitsystem_enum" AS ENUM('metric', 'imperial')
        `);
    await queryRunner.query(`
            CREATE TABLE "profiles" (
                "userId" uuid NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted" boolean NOT NULL,
                "revision" integer NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "id" uuid NOT NULL,
                "displayName" character varying(40) NOT NULL,
                "media" "public"."profiles_media_enum" array NOT NULL,
                "reminderTime" text,
                "timezone" character varying(64) NOT NULL,
                "unitSystem" "public"."profiles_unitsystem_enum" NOT NULL,
                "artistStatement" character varying(1000) NOT NULL,
                "onboardedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "CHK_b4e32482368b15eef60ccd9c6c" CHECK ("id" = "userId"),
                CONSTRAINT "PK_0d28f355dbc74ba11b28e08734e" PRIMARY KEY ("userId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_8610a642f5101867af2a0e7b7e" ON "profiles" ("userId", "revision")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."sessions_medium_enum" AS ENUM(
                'watercolour',
                'oil',
                'acrylic',
                'gouache',
                'pencil',
                'ink',
                'pastel',
                'digital',
                'other'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."sessions_setting_enum" AS ENUM('indoor', 'outdoor')
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "userId" uuid NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted" boolean NOT NULL,
                "revision" integer NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "id" uuid NOT NULL,
                "startedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "endedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "pausedSeconds" integer NOT NULL,
                "durationMin" smallint NOT NULL,
                "utcOffsetMinutes" smallint NOT NULL,
                "title" character varying(80),
                "medium" "public"."sessions_medium_enum" NOT NULL,
                "themes" character varying(24) array NOT NULL,
                "palette" text array NOT NULL,
                "notes" character varying(2000) NOT NULL,
                "spotId" uuid,
                "setting" "public"."sessions_setting_enum" NOT NULL,
                "lat" double precision,
                "lng" double precision,
                "challengeId" character varying(64),
                CONSTRAINT "CHK_352eb4ddf4e74cf66d6c0ad0d6" CHECK (
                    abs("lat") <= 90
                    AND abs("lng") <= 180
                ),
                CONSTRAINT "CHK_c70cb5b022d0e4cd24d6cf2a66" CHECK (cardinality("palette") <= 6),
                CONSTRAINT "CHK_1868acf316df5ee33e7bf7d440" CHECK (cardinality("themes") <= 10),
                CONSTRAINT "CHK_0a9baaa786cc82d4f70bdabd92" CHECK (
                    "durationMin" BETWEEN 1 AND 720
                ),
                CONSTRAINT "CHK_31419c81420b5a09e5ced26cd8" CHECK ("endedAt" >= "startedAt"),
                CONSTRAINT "PK_fce8f1327b4703c63f34bb3586d" PRIMARY KEY ("userId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_6f50382020cfdaa3e76cfeb932" ON "sessions" ("userId", "revision")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."spots_type_enum" AS ENUM(
                'park',
                'garden',
                'viewpoint',
                'waterfront',
                'urban',
                'home',
                'studio',
                'other'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "spots" (
                "userId" uuid NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted" boolean NOT NULL,
                "revision" integer NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "id" uuid NOT NULL,
                "name" character varying(60) NOT NULL,
                "type" "public"."spots_type_enum" NOT NULL,
                "lat" double precision NOT NULL,
                "lng" double precision NOT NULL,
                "notes" character varying(2000) NOT NULL,
                "externalPlaceId" character varying(64),
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "CHK_cdd3ba591dfd81d77155d72e45" CHECK (
                    abs("lat") <= 90
                    AND abs("lng") <= 180
                ),
                CONSTRAINT "PK_c3645b441eb25957f1c363b81ee" PRIMARY KEY ("userId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_88f29db4195fd72278ecb93247" ON "spots" ("userId", "revision")
        `);
    await queryRunner.query(`
            ALTER TABLE "photo_archives"
            ADD CONSTRAINT "FK_b85fcec2142f5488f3a29b1b097" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "auth_tokens"
            ADD CONSTRAINT "FK_c25fb956ebada4b256501585cca" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "challenge_completions"
            ADD CONSTRAINT "FK_d4d11f8a530ef3b88b5e8161d23" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "collections"
            ADD CONSTRAINT "FK_da613d6625365707f8df0f65d81" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "earned_achievements"
            ADD CONSTRAINT "FK_13c14f87eea5432d8bd7980eec0" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "goals"
            ADD CONSTRAINT "FK_57dd8a3fc26eb760d076bf8840e" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "photos"
            ADD CONSTRAINT "FK_74da4f305b050f7d27c73b04263" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "profiles"
            ADD CONSTRAINT "FK_315ecd98bd1a42dcf2ec4e2e985" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_57de40bc620f456c7311aa3a1e6" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "spots"
            ADD CONSTRAINT "FK_15b70dd03b1f43fd91b1abbe574" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "spots" DROP CONSTRAINT "FK_15b70dd03b1f43fd91b1abbe574"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_57de40bc620f456c7311aa3a1e6"
        `);
    await queryRunner.query(`
            ALTER TABLE "profiles" DROP CONSTRAINT "FK_315ecd98bd1a42dcf2ec4e2e985"
        `);
    await queryRunner.query(`
            ALTER TABLE "photos" DROP CONSTRAINT "FK_74da4f305b050f7d27c73b04263"
        `);
    await queryRunner.query(`
            ALTER TABLE "goals" DROP CONSTRAINT "FK_57dd8a3fc26eb760d076bf8840e"
        `);
    await queryRunner.query(`
            ALTER TABLE "earned_achievements" DROP CONSTRAINT "FK_13c14f87eea5432d8bd7980eec0"
        `);
    await queryRunner.query(`
            ALTER TABLE "collections" DROP CONSTRAINT "FK_da613d6625365707f8df0f65d81"
        `);
    await queryRunner.query(`
            ALTER TABLE "challenge_completions" DROP CONSTRAINT "FK_d4d11f8a530ef3b88b5e8161d23"
        `);
    await queryRunner.query(`
            ALTER TABLE "auth_tokens" DROP CONSTRAINT "FK_c25fb956ebada4b256501585cca"
        `);
    await queryRunner.query(`
            ALTER TABLE "photo_archives" DROP CONSTRAINT "FK_b85fcec2142f5488f3a29b1b097"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_88f29db4195fd72278ecb93247"
        `);
    await queryRunner.query(`
            DROP TABLE "spots"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."spots_type_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6f50382020cfdaa3e76cfeb932"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."sessions_setting_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."sessions_medium_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8610a642f5101867af2a0e7b7e"
        `);
    await queryRunner.query(`
            DROP TABLE "profiles"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."profiles_unitsystem_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."profiles_media_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e4d5e702725d7475e35e7452bd"
        `);
    await queryRunner.query(`
            DROP TABLE "photos"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."photos_phototype_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_253e58f154086a73f4d5178748"
        `);
    await queryRunner.query(`
            DROP TABLE "goals"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."goals_targetunit_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."goals_type_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8df4630a67c375ed846763afb7"
        `);
    await queryRunner.query(`
            DROP TABLE "earned_achievements"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_94a790deaa3fcb38b805534337"
        `);
    await queryRunner.query(`
            DROP TABLE "collections"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a596486799b08a11ce207bdeaf"
        `);
    await queryRunner.query(`
            DROP TABLE "challenge_completions"
        `);
    await queryRunner.query(`
            DROP TABLE "sign_in_codes"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c25fb956ebada4b256501585cc"
        `);
    await queryRunner.query(`
            DROP TABLE "auth_tokens"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_964b72fd50f0fad7e72517c7dc"
        `);
    await queryRunner.query(`
            DROP TABLE "auth_attempts"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."auth_attempts_type_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b85fcec2142f5488f3a29b1b09"
        `);
    await queryRunner.query(`
            DROP TABLE "photo_archives"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6c47888f426cb051b80c604c6b"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
  }
}

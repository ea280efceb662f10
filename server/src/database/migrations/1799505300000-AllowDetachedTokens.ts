import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AllowDetachedTokens1799505300000 implements MigrationInterface {
  name = 'AllowDetachedTokens1799505300000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE "auth_tokens" ALTER COLUMN "userId" DROP NOT NULL');
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DELETE FROM "auth_tokens" WHERE "userId" IS NULL');
    await queryRunner.query('ALTER TABLE "auth_tokens" ALTER COLUMN "userId" SET NOT NULL');
  }
}

import { createDataSource } from '../src/database/create-data-source.js';
import { useTestEnvironment } from './support/test-environment.js';

const dataSource = createDataSource(useTestEnvironment().databaseUrl);

beforeAll(async () => {
  await dataSource.initialize();
});
afterAll(() => dataSource.destroy());

describe('the migrations', () => {
  it('create the schema that the entities declare', async () => {
    const { upQueries } = await dataSource.driver.createSchemaBuilder().log();

    expect(upQueries).toEqual([]);
  });

  it('can all be reverted and run again', async () => {
    const migrationCount = dataSource.migrations.length;
    for (let index = 0; index < migrationCount; index++) {
      await dataSource.undoLastMigration();
    }

    expect(await dataSource.runMigrations()).toHaveLength(migrationCount);
  });
});

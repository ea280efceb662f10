import { createDataSource } from '../src/database/create-data-source.js';
import { startServerProcess } from './support/server-process.js';
import { useTestEnvironment } from './support/test-environment.js';

const environment = useTestEnvironment();
const dataSource = createDataSource(environment.databaseUrl);

beforeAll(async () => {
  await dataSource.initialize();
});
afterEach(() => dataSource.runMigrations());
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

describe('a database with a pending migration', () => {
  it('stops the server with a message that names the command to run', async () => {
    await dataSource.undoLastMigration();

    await expect(startServerProcess(environment)).rejects.toThrow('npm run migration:run');
  });
});

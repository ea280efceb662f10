import { readDatabaseUrl } from '../settings/database-url.js';
import { createDataSource } from './create-data-source.js';

/** The data source of the TypeORM CLI. */
export default createDataSource(readDatabaseUrl(process.env));

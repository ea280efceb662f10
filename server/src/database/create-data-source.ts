import { DataSource, type DataSourceOptions } from 'typeorm';
import { PhotoArchiveEntity } from '../account/photo-archive.entity.js';
import { AuthAttemptEntity } from '../auth/entities/auth-attempt.entity.js';
import { AuthTokenEntity } from '../auth/entities/auth-token.entity.js';
import { SignInCodeEntity } from '../auth/entities/sign-in-code.entity.js';
import { PlaceEntity } from '../places/place.entity.js';
import { RECORD_ENTITIES } from '../sync/record-types.js';
import { UserEntity } from '../users/user.entity.js';
import { CreateSchema1799501150158 } from './migrations/1799501150158-CreateSchema.js';
import { CreatePlaces1799501343997 } from './migrations/1799501343997-CreatePlaces.js';
import { AllowDetachedTokens1799505300000 } from './migrations/1799505300000-AllowDetachedTokens.js';

const CONNECT_TIMEOUT_MS = 10_000;
// Releases the row locks of an instance that lost its network in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export const createDataSourceOptions = (databaseUrl: string): DataSourceOptions => ({
  type: 'postgres',
  url: databaseUrl,
  connectTimeoutMS: CONNECT_TIMEOUT_MS,
  extra: { idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS },
  installExtensions: false,
  // Selects gen_random_uuid(), which PostgreSQL 13 and later have without the extension.
  uuidExtension: 'pgcrypto',
  entities: [
    UserEntity,
    AuthAttemptEntity,
    AuthTokenEntity,
    SignInCodeEntity,
    PhotoArchiveEntity,
    PlaceEntity,
    ...Object.values(RECORD_ENTITIES),
  ],
  migrations: [CreateSchema1799501150158, CreatePlaces1799501343997, AllowDetachedTokens1799505300000],
});

export const createDataSource = (databaseUrl: string): DataSource =>
  new DataSource(createDataSourceOptions(databaseUrl));

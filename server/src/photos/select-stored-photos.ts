import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { PhotoEntity } from '../sync/records/photo.entity.js';
import { SessionEntity } from '../sync/records/session.entity.js';

/** Selects each uploaded `photo`, joined to its `session` if that has been pushed. */
export const selectStoredPhotos = (manager: EntityManager): SelectQueryBuilder<PhotoEntity> =>
  manager
    .createQueryBuilder(PhotoEntity, 'photo')
    .leftJoin(SessionEntity, 'session', 'session.userId = photo.userId AND session.id = photo.sessionId')
    .where('photo.storageKey IS NOT NULL');

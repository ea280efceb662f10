import { Module } from '@nestjs/common';
import { SETTINGS, type Settings } from '../settings/settings.js';
import { DiskStorage } from './disk-storage.js';
import { ObjectStorage } from './object-storage.js';
import { S3Storage } from './s3-storage.js';

const createStorage = ({ storage }: Settings): ObjectStorage =>
  storage.type === 'disk' ? new DiskStorage(storage.directory) : new S3Storage(storage);

@Module({
  providers: [{ provide: ObjectStorage, inject: [SETTINGS], useFactory: createStorage }],
  exports: [ObjectStorage],
})
export class StorageModule {}

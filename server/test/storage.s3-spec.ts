import { readS3Settings } from '../src/settings/storage-settings.js';
import { S3Storage } from '../src/storage/s3-storage.js';
import { defineStorageContract } from './support/storage-contract.js';

describe('S3Storage', () => {
  defineStorageContract(new S3Storage(readS3Settings(process.env)));
});

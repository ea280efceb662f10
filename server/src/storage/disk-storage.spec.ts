import { tmpdir } from 'node:os';
import { defineStorageContract } from '../../test/support/storage-contract.js';
import { DiskStorage } from './disk-storage.js';

describe('DiskStorage', () => {
  defineStorageContract(new DiskStorage(tmpdir()));
});

import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { findChanges, type RecordFilters } from '../sync/queries/find-changes.js';
import { RECORD_TYPES } from '../sync/sync.schemas.js';
import { UsersService } from '../users/users.service.js';
import type { AccountExport } from './account.schemas.js';
import { PhotoArchiveService } from './photo-archive.service.js';

const ALL_RECORDS: RecordFilters = new Map(RECORD_TYPES.map((recordType) => [recordType, {}]));

@Injectable()
export class AccountExportService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly photoArchiveService: PhotoArchiveService,
    private readonly usersService: UsersService,
  ) {}

  async exportAccount(userId: string): Promise<AccountExport> {
    const snapshot = await this.dataSource.transaction('REPEATABLE READ', async (manager) => ({
      exportedAt: new Date().toISOString(),
      user: await this.usersService.getUser(userId, manager),
      records: await findChanges(userId, ALL_RECORDS, manager),
    }));
    return { ...snapshot, archives: await this.photoArchiveService.createLinks(userId) };
  }
}

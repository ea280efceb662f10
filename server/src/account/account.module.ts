import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { StorageModule } from '../storage/storage.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { AccountExportService } from './account-export.service.js';
import { AccountController } from './account.controller.js';
import { PhotoArchiveService } from './photo-archive.service.js';

@Module({
  imports: [AuthModule, StorageModule, UsersModule],
  controllers: [AccountController],
  providers: [AccountDeletionService, AccountExportService, PhotoArchiveService],
})
export class AccountModule {}

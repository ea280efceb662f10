import { Module } from '@nestjs/common';
import { StorageModule } from '../storage/storage.module.js';
import { PhotoPurgeService } from './photo-purge.service.js';
import { PhotosController } from './photos.controller.js';
import { PhotosService } from './photos.service.js';

@Module({
  imports: [StorageModule],
  controllers: [PhotosController],
  providers: [PhotoPurgeService, PhotosService],
})
export class PhotosModule {}

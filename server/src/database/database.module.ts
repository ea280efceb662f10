import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SETTINGS, type Settings } from '../settings/settings.js';
import { createDataSourceOptions } from './create-data-source.js';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [SETTINGS],
      useFactory: (settings: Settings) => createDataSourceOptions(settings.databaseUrl),
    }),
  ],
})
export class DatabaseModule {}

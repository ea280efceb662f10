import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import { SettingsError } from '../settings/settings-error.js';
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
export class DatabaseModule implements OnModuleInit {
  constructor(private readonly dataSource: DataSource) {}

  async onModuleInit(): Promise<void> {
    const hasPendingMigrations = await this.dataSource.showMigrations();
    if (hasPendingMigrations) {
      throw new SettingsError('The database at DATABASE_URL has pending migrations. Run `npm run migration:run`.');
    }
  }
}

import { type DynamicModule, Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { LoggerModule } from 'nestjs-pino';
import { AccountModule } from './account/account.module.js';
import { AuthGuard } from './auth/auth.guard.js';
import { AuthModule } from './auth/auth.module.js';
import { BillingModule } from './billing/billing.module.js';
import { DatabaseModule } from './database/database.module.js';
import type { ExternalServices } from './external-services.js';
import { HealthModule } from './health/health.module.js';
import { BodyLimitFilter } from './http/body-limit.filter.js';
import { createLoggerOptions } from './http/logger-options.js';
import { RATE_LIMITS } from './http/rate-limits.js';
import { MapModule } from './map/map.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { PlacesModule } from './places/places.module.js';
import type { Settings } from './settings/settings.js';
import { SettingsModule } from './settings/settings.module.js';
import { SyncModule } from './sync/sync.module.js';

@Module({})
export class AppModule {
  static register(settings: Settings, externalServices: ExternalServices): DynamicModule {
    return {
      module: AppModule,
      imports: [
        SettingsModule.register(settings),
        LoggerModule.forRoot({ pinoHttp: createLoggerOptions(settings.logLevel) }),
        ThrottlerModule.forRoot([RATE_LIMITS.default]),
        ScheduleModule.forRoot(),
        DatabaseModule,
        HealthModule,
        AuthModule,
        SyncModule,
        PhotosModule,
        BillingModule.register(externalServices.receiptVerifier),
        AccountModule,
        PlacesModule,
        MapModule.register(externalServices.tileSource),
      ],
      providers: [
        { provide: APP_GUARD, useClass: ThrottlerGuard },
        { provide: APP_GUARD, useClass: AuthGuard },
        { provide: APP_PIPE, useValue: new StandardSchemaValidationPipe() },
        { provide: APP_FILTER, useClass: BodyLimitFilter },
      ],
    };
  }
}

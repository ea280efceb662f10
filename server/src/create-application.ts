import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module.js';
import type { ExternalServices } from './external-services.js';
import { JPEG_MEDIA_TYPE, MAX_PHOTO_BYTES } from './photos/photo-format.js';
import type { Settings } from './settings/settings.js';
import { MAX_PUSH_BYTES } from './sync/sync.schemas.js';

// Longer than the usual 60 s of a reverse proxy, which would otherwise reuse a connection that Node is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export const createApplication = async (
  settings: Settings,
  externalServices: ExternalServices,
): Promise<NestExpressApplication> => {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(settings, externalServices), {
    abortOnError: false,
    bodyParser: false,
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.set('trust proxy', settings.trustedProxyCount);
  // An ETag would let a phone's HTTP cache keep a second copy of the user's records.
  app.set('etag', false);
  app.useSecurityHeaders();
  app.use(compression());
  app.useBodyParser('json', { limit: MAX_PUSH_BYTES });
  app.useBodyParser('raw', { type: JPEG_MEDIA_TYPE, limit: MAX_PHOTO_BYTES });
  return app;
};

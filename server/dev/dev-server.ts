import { fileURLToPath } from 'node:url';
import type { INestApplication } from '@nestjs/common';
import { createApplication } from '../src/create-application.js';
import { createExternalServices } from '../src/external-services.js';
import { DEFAULT_PORT, readSettings, type Settings } from '../src/settings/settings.js';
import { prepareDatabase, readDevDatabaseUrl } from './database.js';
import { FakeReceiptVerifier } from './FakeReceiptVerifier.js';
import { FakeSmtpServer } from './FakeSmtpServer.js';
import { FakeTileSource } from './FakeTileSource.js';
import { createInboxServer } from './inbox-server.js';
import { findLanAddress, listenOnLoopback, LOOPBACK_HOST } from './network.js';

const DEFAULT_STORAGE_DIRECTORY = fileURLToPath(new URL('../.storage', import.meta.url));

const readDevSettings = (env: NodeJS.ProcessEnv, smtpUrl: string): Settings =>
  readSettings({
    DATABASE_URL: readDevDatabaseUrl(env),
    HOST: env.HOST || '0.0.0.0',
    PORT: env.PORT,
    PUBLIC_URL:
      env.PUBLIC_URL ||
      `http://${env.HOST === LOOPBACK_HOST ? LOOPBACK_HOST : findLanAddress()}:${env.PORT || DEFAULT_PORT}`,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Pochade <hello@pochade.example>',
    STORAGE_DIRECTORY: env.STORAGE_DIRECTORY || DEFAULT_STORAGE_DIRECTORY,
    GOOGLE_MAPS_API_KEY: env.GOOGLE_MAPS_API_KEY,
    LOG_LEVEL: env.LOG_LEVEL || 'warn',
  });

export const startDevServer = async (env: NodeJS.ProcessEnv): Promise<INestApplication> => {
  const smtpServer = new FakeSmtpServer(({ to, subject }) => console.log(`E-mail to ${to}: ${subject}`));
  const settings = readDevSettings(env, await smtpServer.start());
  await prepareDatabase(settings.databaseUrl);

  const app = await createApplication(settings, {
    receiptVerifier: new FakeReceiptVerifier(),
    tileSource: settings.googleMapsApiKey ? createExternalServices(settings).tileSource : new FakeTileSource(),
  });
  // The browser preview is served from another origin.
  app.enableCors();

  // The inbox listens first, so a client that waits for /health can use both.
  const inboxPort = await listenOnLoopback(createInboxServer(smtpServer), settings.port + 1);
  await app.listen(settings.port, settings.host);
  console.log(`API: http://localhost:${settings.port} (from a phone: ${settings.publicUrl})`);
  console.log(`Inbox: http://${LOOPBACK_HOST}:${inboxPort}/messages?to=ADDRESS`);
  return app;
};

import { Logger } from '@nestjs/common';
import { createApplication } from './create-application.js';
import { createExternalServices } from './external-services.js';
import { readSettings } from './settings/settings.js';
import { exitOnSettingsError } from './settings/settings-error.js';

const startServer = async (): Promise<void> => {
  const settings = readSettings(process.env);
  const app = await createApplication(settings, createExternalServices(settings));
  app.enableShutdownHooks();
  await app.listen(settings.port, settings.host);
  Logger.log(`listening on ${await app.getUrl()}`, 'Server');
};

await startServer().catch(exitOnSettingsError);

import { exitOnSettingsError } from '../src/settings/settings-error.js';
import { startDevServer } from './dev-server.js';
import { loadRootEnvFile } from './load-env-file.js';

loadRootEnvFile();
const app = await startDevServer(process.env).catch(exitOnSettingsError);
app.enableShutdownHooks();

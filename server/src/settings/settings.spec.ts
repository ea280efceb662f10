import { userInfo } from 'node:os';
import pg from 'pg';
import { readSettings } from './settings.js';

const buildEnvironment = (overrides: NodeJS.ProcessEnv = {}) => ({
  DATABASE_URL: 'postgres://pochade:secret@db.example/pochade',
  PUBLIC_URL: 'https://api.pochade.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Pochade <hello@pochade.example>',
  STORAGE_DIRECTORY: '/var/lib/pochade',
  ...overrides,
});

describe('readSettings', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(readSettings(buildEnvironment())).toMatchObject({ host: '127.0.0.1', port: 3000, trustedProxyCount: 0 });
  });

  it('treats an empty variable as unset', () => {
    const settings = readSettings(buildEnvironment({ PORT: '', GOOGLE_MAPS_API_KEY: '', S3_BUCKET: '' }));

    expect(settings).toMatchObject({ port: 3000, googleMapsApiKey: undefined, storage: { type: 'disk' } });
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    const settings = readSettings(buildEnvironment({ PUBLIC_URL: 'https://pochade.example/api/' }));

    expect(settings.publicUrl).toBe('https://pochade.example/api');
  });

  it.each([
    ['the user in DATABASE_URL', { PGUSER: 'other' }, 'pochade'],
    ['PGUSER', { DATABASE_URL: 'postgres://localhost/pochade', PGUSER: 'other' }, 'other'],
    ['the OS user', { DATABASE_URL: 'postgres://localhost/pochade' }, userInfo().username],
  ])('makes pg connect as %s', (_title, overrides, expectedUser) => {
    const { databaseUrl } = readSettings(buildEnvironment(overrides));

    expect(new pg.Client(databaseUrl).user).toBe(expectedUser);
  });

  it('selects S3 when S3_BUCKET is set', () => {
    const environment = buildEnvironment({
      STORAGE_DIRECTORY: undefined,
      S3_BUCKET: 'photos',
      S3_ACCESS_KEY_ID: 'key',
      S3_SECRET_ACCESS_KEY: 'secret',
    });

    expect(readSettings(environment).storage).toMatchObject({ type: 's3', bucket: 'photos', region: 'us-east-1' });
  });

  it.each([
    [{ DATABASE_URL: undefined }, 'DATABASE_URL: expected postgres://'],
    [{ DATABASE_URL: 'mysql://localhost/pochade' }, 'DATABASE_URL: expected postgres://'],
    [{ PORT: '70000' }, 'PORT: '],
    [{ PUBLIC_URL: 'api.pochade.example' }, 'PUBLIC_URL: '],
    [{ SMTP_URL: undefined }, 'SMTP_URL: not set'],
    [{ MAIL_FROM: 'Pochade' }, 'MAIL_FROM: '],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY: expected the number of reverse proxies'],
    [{ STORAGE_DIRECTORY: undefined }, 'exactly one of STORAGE_DIRECTORY and S3_BUCKET'],
    [{ S3_BUCKET: 'photos' }, 'exactly one of STORAGE_DIRECTORY and S3_BUCKET'],
    [{ STORAGE_DIRECTORY: undefined, S3_BUCKET: 'photos' }, 'S3_ACCESS_KEY_ID: not set'],
  ])('rejects %o and names the variable', (overrides, expectedMessage) => {
    expect(() => readSettings(buildEnvironment(overrides))).toThrow(expectedMessage);
  });
});

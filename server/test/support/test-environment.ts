import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { dropDatabase, generateTestDatabaseUrl, prepareDatabase } from '../../dev/database.js';
import { FakeSmtpServer } from '../../dev/FakeSmtpServer.js';

/** What a server under test depends on: a migrated database, a storage directory and an SMTP server, all temporary. */
export class TestEnvironment {
  readonly smtpServer = new FakeSmtpServer();
  readonly databaseUrl = generateTestDatabaseUrl();
  storageDirectory: string;
  /** The environment variables that point a server at this environment. */
  variables: NodeJS.ProcessEnv;

  async start(): Promise<void> {
    await prepareDatabase(this.databaseUrl);
    this.storageDirectory = await mkdtemp(join(tmpdir(), 'pochade-test-'));
    this.variables = {
      DATABASE_URL: this.databaseUrl,
      PUBLIC_URL: 'https://api.pochade.example',
      SMTP_URL: await this.smtpServer.start(),
      MAIL_FROM: 'Pochade <hello@pochade.example>',
      STORAGE_DIRECTORY: this.storageDirectory,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    };
  }

  async stop(): Promise<void> {
    await this.smtpServer.stop();
    await rm(this.storageDirectory, { recursive: true, force: true });
    await dropDatabase(this.databaseUrl);
  }

  getLatestCode(email: string): string {
    const code = this.smtpServer.findMessages(email).at(-1)?.text.match(/\d{6}/)?.[0];
    if (!code) {
      throw new Error(`no code was sent to ${email}`);
    }
    return code;
  }

  /** Returns the sorted keys of the stored objects that contain `id`, a user's or a photo's. */
  async listObjectKeys(id: string): Promise<string[]> {
    const entries = await readdir(this.storageDirectory, { recursive: true, withFileTypes: true });
    return entries
      .filter((entry) => entry.isFile())
      .map((entry) => relative(this.storageDirectory, join(entry.parentPath, entry.name)))
      .filter((key) => key.includes(id))
      .sort();
  }
}

/** Provides an environment for the enclosing file or `describe` block. */
export const useTestEnvironment = (): TestEnvironment => {
  const environment = new TestEnvironment();
  beforeAll(() => environment.start());
  afterAll(() => environment.stop());
  return environment;
};

import type { INestApplication } from '@nestjs/common';
import supertest, { type Agent } from 'supertest';
import { DataSource } from 'typeorm';
import { createApplication } from '../../src/create-application.js';
import { createExternalServices, type ExternalServices } from '../../src/external-services.js';
import { readSettings } from '../../src/settings/settings.js';
import { type ApiClient, signUp, type SignUpOptions } from './api-client.js';
import { type TestEnvironment, useTestEnvironment } from './test-environment.js';

/** The application in the test's own process, on an ephemeral port. */
export class TestServer {
  app: INestApplication;
  dataSource: DataSource;
  url: string;
  /** Sends no bearer token. */
  http: Agent;

  constructor(
    readonly environment: TestEnvironment,
    private readonly standIns: Partial<ExternalServices> = {},
  ) {}

  async start(): Promise<void> {
    const settings = readSettings(this.environment.variables);
    this.app = await createApplication(settings, { ...createExternalServices(settings), ...this.standIns });
    await this.app.listen(0, settings.host);
    this.dataSource = this.app.get(DataSource);
    this.url = await this.app.getUrl();
    this.http = supertest.agent(this.url);
  }

  stop(): Promise<void> {
    return this.app.close();
  }

  signUp(options?: SignUpOptions): Promise<ApiClient> {
    return signUp(this.url, this.environment, options);
  }
}

/** Runs a server with its own database for the enclosing file or `describe` block. */
export const useTestServer = (standIns?: Partial<ExternalServices>): TestServer => {
  const server = new TestServer(useTestEnvironment(), standIns);
  beforeAll(() => server.start());
  afterEach(() => {
    vi.useRealTimers();
  });
  afterAll(() => server.stop());
  return server;
};
